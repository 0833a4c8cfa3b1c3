import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STYLES_BY_PROCESS_TYPE } from '../../../components/processTypes';
import {
  createFilterOptions,
  Note,
  PagedList,
  RecordCard,
  Screen,
  useSearch,
  useSheet,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { joinParts } from '../../../utils';
import { RegistrationMenu } from '../components/RegistrationMenu';
import { RegistrationStateBadge } from '../components/StateBadges';
import { useRegistrationList } from '../hooks';
import { PROCESS_TYPES_BY_KIND } from '../processTypes';

const STATUSES_BY_STATE = {
  applied: 'inReview',
  registered: 'registered',
  draft: 'draft',
  rejected: 'rejected',
};

function RegistrationCard({ registration, showsKind, onPress }) {
  const { t } = useTranslation('customers');
  const isMarkedSecondary = showsKind && registration.kind === 'secondary';
  return (
    <RecordCard
      title={registration.productName}
      subtitle={joinParts(registration.customerName, isMarkedSecondary && t('secondary'))}
      badge={<RegistrationStateBadge registration={registration} />}
      detail={registration.projectName}
      amount={t('perYear', registration)}
      onPress={onPress}
    >
      <Note label={t('reviewerComment')} text={registration.rejectionComment} />
    </RecordCard>
  );
}

/** The registrations of one `kind`, of one customer, or all those in the user's scope. */
export function RegistrationListScreen({ route }) {
  const { t } = useTranslation('customers');
  const { kind, customerId } = route.params;
  const linkTo = useRouteLink();
  const menuSheet = useSheet();
  const search = useSearch(t('registrationSearchHint'));
  const [state, setState] = useState(null);
  const query = useRegistrationList({ kind, customerId, search: search.value, state });
  const formKind = kind ?? 'first';
  const stateOptions = createFilterOptions(Object.keys(STATUSES_BY_STATE), (value) =>
    t(`statuses.${STATUSES_BY_STATE[value]}`),
  );

  return (
    <Screen
      title={t(kind ? `processTypes.${PROCESS_TYPES_BY_KIND[kind]}` : 'productRegistrations')}
    >
      <PagedList
        query={query}
        search={search}
        filter={{ options: stateOptions, value: state, onChange: setState }}
        create={{
          label: t('newRegistration'),
          onPress: customerId ? undefined : linkTo(Route.RegistrationForm, { kind: formKind }),
        }}
        empty={{
          icon: STYLES_BY_PROCESS_TYPE[PROCESS_TYPES_BY_KIND[formKind]].icon,
          message: t(`registrationEmptyHints.${formKind}`),
        }}
        renderItem={(registration) => (
          <RegistrationCard
            registration={registration}
            showsKind={!kind}
            onPress={() => menuSheet.open(registration)}
          />
        )}
      />
      <RegistrationMenu sheet={menuSheet} linksToCustomer />
    </Screen>
  );
}
