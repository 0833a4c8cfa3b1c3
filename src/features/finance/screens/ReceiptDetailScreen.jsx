import { useTranslation } from 'react-i18next';
import { DealerKeyValue } from '../../../components/DealerLinks';
import { Badge, Callout, Card, Headline, KeyValue } from '../../../design-system';
import { formatDate, formatMoney } from '../../../utils';
import { DocumentDetail, RecordedBy } from '../components/DocumentDetail';
import { useReceiptQuery, useVoidReceipt } from '../hooks';

export function ReceiptDetailScreen({ route }) {
  const { t } = useTranslation('finance');
  const query = useReceiptQuery(route.params.id);
  const voidReceipt = useVoidReceipt({ successMessage: t('receipt.voided') });
  return (
    <DocumentDetail kind="receipt" query={query} voidWrite={voidReceipt}>
      {(receipt) => (
        <>
          <Card>
            <Headline
              label={t('receipt.amount')}
              value={formatMoney(receipt.amount)}
              tone={receipt.voidedAt ? 'secondary' : undefined}
              badge={
                <Badge
                  label={t(receipt.voidedAt ? 'paymentStates.voided' : 'receipt.received')}
                  tone={receipt.voidedAt ? 'neutral' : 'success'}
                />
              }
            />
            <DealerKeyValue record={receipt} />
            <KeyValue label={t('receipt.date')} value={formatDate(receipt.date)} />
            <KeyValue label={t('receipt.method')} value={t(`methods.${receipt.method}`)} />
            <RecordedBy record={receipt} />
          </Card>
          {receipt.voidedAt ? null : <Callout message={t('receipt.settlesOldest')} />}
        </>
      )}
    </DocumentDetail>
  );
}
