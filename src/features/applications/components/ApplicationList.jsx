import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, RecordCard, useSearch } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatRelativeTime, joinParts } from '../../../utils';
import { useApplicationList } from '../hooks';

const STATES = ['pending', 'approved', 'rejected'];
const TONES_BY_STATE = { approved: 'success', rejected: 'error' };

/** The body of a screen or a tab. It opens on the pending applications. */
export function ApplicationList() {
  const { t } = useTranslation('applications');
  const linkTo = useRouteLink();
  const search = useSearch(t('searchHint'));
  const [state, setState] = useState(STATES[0]);
  const query = useApplicationList({ search: search.value, state });

  const renderApplication = (application) => (
    <RecordCard
      avatarName={application.name}
      title={application.name}
      meta={formatRelativeTime(application.createdAt)}
      subtitle={application.company}
      detail={
        application.state === 'pending'
          ? joinParts(t(`accountKinds.${application.side}`), application.mobile)
          : t(`decidedBy.${application.state}`, { name: application.handledByName })
      }
      detailTone={TONES_BY_STATE[application.state]}
      onPress={linkTo(Route.ApplicationDetail, { id: application.id })}
    />
  );

  return (
    <PagedList
      query={query}
      search={search}
      filter={{
        options: STATES.map((value) => ({ value, label: t(`filters.${value}`) })),
        value: state,
        onChange: setState,
      }}
      empty={{ icon: 'account-plus-outline', message: t('emptyHint') }}
      renderItem={renderApplication}
    />
  );
}
