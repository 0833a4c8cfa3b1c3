import { useTranslation } from 'react-i18next';
import { describeTermDays } from '../../../components/describeTermDays';
import { ProcessStateBadge } from '../../../components/StatusBadges';
import {
  ActionBar,
  Badge,
  Button,
  Card,
  hasVisibleData,
  HeadlineCard,
  Note,
  PagedList,
  Row,
  Section,
  Stack,
  Text,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDay, formatMoney, joinParts } from '../../../utils';
import { TermComparison } from './TermComparison';
import { useTermChangeList } from '../hooks';

function TermChangeCard({ change, onPress }) {
  const { t } = useTranslation('dealers');
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Stack gap="xxs" grow>
          <Text variant="bodyStrong">
            {t(`terms.states.${change.state}`, { name: change.currentReviewerName })}
          </Text>
          <Text variant="caption" tone="secondary">
            {joinParts(
              t('terms.requestedBy', { name: change.initiatorName }),
              formatDay(change.createdAt),
            )}
          </Text>
        </Stack>
        <ProcessStateBadge state={change.state} />
      </Row>
      <TermComparison change={change} />
      <Note text={change.reason} />
    </Card>
  );
}

function CurrentTerms({ credit }) {
  const { t } = useTranslation('dealers');
  return (
    <HeadlineCard
      label={t('credit.limit')}
      value={formatMoney(credit.creditLimit)}
      badge={<Badge label={describeTermDays(credit.termDays)} tone="onGradient" />}
      figures={[
        { label: t('credit.outstanding'), value: formatMoney(credit.outstanding) },
        { label: t('credit.available'), value: formatMoney(credit.available) },
      ]}
    />
  );
}

export function TermsTab({ dealerId, dealerQuery, actions }) {
  const { t } = useTranslation('dealers');
  const linkTo = useRouteLink();
  const query = useTermChangeList(dealerId);
  const refetch = () => Promise.all([query.refetch(), dealerQuery.refetch()]);

  const summary = hasVisibleData(dealerQuery) && (
    <>
      <CurrentTerms credit={dealerQuery.data.credit} />
      <Section title={t('terms.changes')} />
    </>
  );
  return (
    <>
      <PagedList
        query={{ ...query, refetch }}
        summary={summary}
        empty={{ icon: 'calendar-clock-outline', message: t('terms.emptyHint') }}
        renderItem={(change) => (
          <TermChangeCard
            change={change}
            onPress={linkTo(Route.ProcessDetail, { id: change.processId })}
          />
        )}
      />
      <ActionBar>
        {actions.requestTerms.onPress && <Button {...actions.requestTerms} grow />}
      </ActionBar>
    </>
  );
}
