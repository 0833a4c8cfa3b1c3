import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ConfirmSheet,
  createFilterOptions,
  IconButton,
  Note,
  PagedList,
  Text,
  Timeline,
  useSearch,
  useSheet,
} from '../../../design-system';
import { useCurrentUser, useRouteLink } from '../../../hooks';
import { formatDay, formatTime, joinParts } from '../../../utils';
import { describeActivity, groupByDay } from '../activityContent';
import { useActivityList, useDeleteNote } from '../hooks';

const PERMISSIONS_BY_CATEGORY = {
  notes: 'dealer.read',
  orders: 'order.read',
  reviews: 'dealer.read',
  payments: 'finance.read',
  changes: 'dealer.read',
};

function DayCard({ group, onDeleteNote }) {
  const { t } = useTranslation('dealers');
  const user = useCurrentUser();
  const linkTo = useRouteLink();

  const steps = group.entries.map((entry) => {
    const { route, detail, ...step } = describeActivity(entry, t);
    const canDelete = onDeleteNote && entry.kind === 'note' && entry.userId === user.id;
    return {
      ...step,
      subtitle: joinParts(detail, entry.userName, formatTime(entry.createdAt)),
      note: entry.comment,
      onPress: route && linkTo(route, { id: entry.recordId }),
      action: canDelete && (
        <IconButton
          icon="trash-can-outline"
          label={t('note.delete')}
          onPress={() => onDeleteNote(entry)}
          isPlain
        />
      ),
    };
  });
  return (
    <Card>
      <Text variant="label" tone="secondary" role="heading">
        {formatDay(group.entries[0].createdAt)}
      </Text>
      <Timeline steps={steps} />
    </Card>
  );
}

export function ActivityTab({ dealerId, actions }) {
  const { t } = useTranslation('dealers');
  const { permissions } = useCurrentUser();
  const search = useSearch(t('activity.searchHint'));
  const [category, setCategory] = useState(null);
  const query = useActivityList(dealerId, { search: search.value, category });
  const groups = useMemo(() => groupByDay(query.items), [query.items]);
  const deleteSheet = useSheet();
  const deleteNote = useDeleteNote({ successMessage: t('note.deleted') });

  const categories = Object.keys(PERMISSIONS_BY_CATEGORY).filter((value) =>
    permissions.includes(PERMISSIONS_BY_CATEGORY[value]),
  );
  const categoryOptions = createFilterOptions(categories, (value) =>
    t(`activity.categories.${value}`),
  );

  return (
    <>
      <PagedList
        query={query}
        items={groups}
        search={search}
        filter={{ options: categoryOptions, value: category, onChange: setCategory }}
        create={actions.addNote}
        empty={{ icon: 'history' }}
        renderItem={(group) => (
          <DayCard group={group} onDeleteNote={actions.addNote.onPress && deleteSheet.open} />
        )}
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('note.deleteTitle')}
        confirmLabel={t('actions.delete')}
        write={deleteNote}
        variables={{ id: dealerId, noteId: deleteSheet.value?.id }}
        isDestructive
      >
        <Note text={deleteSheet.value?.comment} />
      </ConfirmSheet>
    </>
  );
}
