import { useTranslation } from 'react-i18next';
import { Screen, Tabs } from '../../../design-system';
import {
  InvoiceSegment,
  LedgerSegment,
  ReceiptSegment,
  StatementSegment,
} from '../components/Segments';
import { useFinanceFilters } from '../useFinanceFilters';

const SEGMENTS = {
  invoices: InvoiceSegment,
  receipts: ReceiptSegment,
  statements: StatementSegment,
  ledger: LedgerSegment,
};

export function FinanceScreen({ navigation, route }) {
  const { t } = useTranslation('finance');
  const { segment = 'invoices' } = route.params;
  const filters = useFinanceFilters(route.params.dealerId);
  const Segment = SEGMENTS[segment];

  function selectSegment(nextSegment) {
    filters.setSearch('');
    navigation.setParams({ segment: nextSegment });
  }

  return (
    <Screen title={t('title')}>
      <Tabs
        options={Object.keys(SEGMENTS).map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={selectSegment}
      />
      <Segment filters={filters} />
    </Screen>
  );
}
