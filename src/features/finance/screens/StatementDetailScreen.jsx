import { useTranslation } from 'react-i18next';
import {
  Callout,
  Card,
  DetailScreen,
  HeadlineCard,
  ListRow,
  Section,
} from '../../../design-system';
import { useIsDealerUser, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney, formatMonth, joinParts } from '../../../utils';
import { PagedCard } from '../components/PagedCard';
import { StatementBadge } from '../components/StateBadges';
import { StatementActionBar } from '../components/StatementActionBar';
import { StatementHistory } from '../components/StatementHistory';
import { describeEntry, getEntryTarget } from '../entryContent';
import { useStatementLineList, useStatementQuery } from '../hooks';

function LineRow({ line }) {
  const { t } = useTranslation('finance');
  const linkTo = useRouteLink();
  const { date, detail, ...content } = describeEntry(line, t);
  return (
    <ListRow
      {...content}
      subtitle={joinParts(date, detail)}
      onPress={linkTo(...getEntryTarget(line))}
    />
  );
}

function StatementBody({ statement, lineQuery }) {
  const { t } = useTranslation('finance');
  const linkTo = useRouteLink();
  const isDealerUser = useIsDealerUser();
  // While a dispute is under way, it matters more than the lines.
  const hasOpenDispute = statement.state !== 'confirmed' && statement.history.length > 1;
  return (
    <>
      <HeadlineCard
        label={t('closing')}
        value={formatMoney(statement.closing)}
        badge={<StatementBadge state={statement.state} tone="onGradient" />}
        figures={['opening', 'debits', 'credits'].map((name) => ({
          label: t(`statement.${name}`),
          value: formatMoney(statement[name]),
        }))}
      />
      {!isDealerUser && (
        <Card isDivided>
          <ListRow
            avatarName={statement.dealerName}
            title={statement.dealerName}
            onPress={linkTo(Route.DealerDetail, { id: statement.dealerId })}
          />
        </Card>
      )}
      {hasOpenDispute && <StatementHistory statement={statement} />}
      <Section title={t('statement.lineCount', { count: statement.lineCount })}>
        <PagedCard
          query={lineQuery}
          empty={<Callout message={t('statement.noLines')} />}
          renderRow={(line) => <LineRow key={line.id} line={line} />}
        />
      </Section>
      {!hasOpenDispute && <StatementHistory statement={statement} />}
    </>
  );
}

export function StatementDetailScreen({ route }) {
  const { t } = useTranslation('finance');
  const query = useStatementQuery(route.params.id);
  const lineQuery = useStatementLineList(route.params.id);
  const month = query.data?.month;
  return (
    <DetailScreen
      title={month ? formatMonth(month) : t('statement.title')}
      subtitle={month && t('statement.title')}
      query={query}
      footer={(statement) => <StatementActionBar statement={statement} />}
    >
      {(statement) => <StatementBody statement={statement} lineQuery={lineQuery} />}
    </DetailScreen>
  );
}
