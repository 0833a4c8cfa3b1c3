import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, useSheet } from '../../../design-system';
import { usePermission, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useInvoiceList, useLedgerEntryList, useReceiptList, useStatementList } from '../hooks';
import { IssueSheet } from './IssueSheet';
import { EntryCard, InvoiceCard, ReceiptCard, StatementCard } from './ListCards';
import { OptionChip } from './OptionChip';
import { SegmentList } from './SegmentList';
import { TONES_BY_STATEMENT_STATE, useStatementStateLabel } from './StateBadges';
import { InvoiceTotals, LedgerTotals, ReceiptTotals, StatementTotals } from './TotalsCards';

// Each segment takes `filters`, from useFinanceFilters.

export function InvoiceSegment({ filters }) {
  const { t } = useTranslation('finance');
  const linkTo = useRouteLink();
  const [isUnpaid, setIsUnpaid] = useState(false);
  return (
    <SegmentList
      filters={filters}
      query={useInvoiceList({ ...filters.params, isUnpaid })}
      RecordView={InvoiceCard}
      TotalsView={InvoiceTotals}
      create={{ label: t('recordInvoice'), onPress: linkTo(Route.InvoiceForm, filters.formParams) }}
      empty={{ icon: 'receipt-text-outline', message: t('emptyHints.invoices') }}
      hasOwnFilter={isUnpaid}
      onClearOwnFilter={() => setIsUnpaid(false)}
    >
      <Chip
        role="checkbox"
        label={t('paymentStates.unpaid')}
        isSelected={isUnpaid}
        onPress={() => setIsUnpaid(!isUnpaid)}
      />
    </SegmentList>
  );
}

export function ReceiptSegment({ filters }) {
  const { t } = useTranslation('finance');
  const linkTo = useRouteLink();
  return (
    <SegmentList
      filters={filters}
      query={useReceiptList(filters.params)}
      RecordView={ReceiptCard}
      TotalsView={ReceiptTotals}
      create={{ label: t('recordReceipt'), onPress: linkTo(Route.ReceiptForm, filters.formParams) }}
      empty={{ icon: 'cash-check', message: t('emptyHints.receipts') }}
    />
  );
}

export function StatementSegment({ filters }) {
  const { t } = useTranslation('finance');
  const canIssue = usePermission('statement.issue');
  const describeState = useStatementStateLabel();
  const issueSheet = useSheet();
  const [state, setState] = useState(null);
  const stateOptions = Object.keys(TONES_BY_STATEMENT_STATE).map((value) => ({
    value,
    label: describeState(value),
  }));
  return (
    <>
      <SegmentList
        filters={filters}
        query={useStatementList({ ...filters.params, state })}
        RecordView={StatementCard}
        TotalsView={StatementTotals}
        create={{ label: t('issue.title'), onPress: canIssue ? issueSheet.open : undefined }}
        empty={{ icon: 'file-table-outline', message: t('emptyHints.statements') }}
        hasOwnFilter={Boolean(state)}
        onClearOwnFilter={() => setState(null)}
        hasNumbers={false}
      >
        <OptionChip
          title={t('filters.state')}
          allLabel={t('filters.allStates')}
          options={stateOptions}
          value={state}
          onChange={setState}
        />
      </SegmentList>
      {canIssue && <IssueSheet sheet={issueSheet} />}
    </>
  );
}

export function LedgerSegment({ filters }) {
  const { t } = useTranslation('finance');
  const linkTo = useRouteLink();
  return (
    <SegmentList
      filters={filters}
      query={useLedgerEntryList(filters.params)}
      RecordView={EntryCard}
      TotalsView={LedgerTotals}
      create={{ label: t('adjust'), onPress: linkTo(Route.AdjustmentForm, filters.formParams) }}
      empty={{ icon: 'book-open-outline', message: t('emptyHints.ledger') }}
    />
  );
}
