import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DealerKeyValue } from '../../../components/DealerLinks';
import { Card, IconChip, KeyValue, Note, Row, Stack, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney } from '../../../utils';
import { describeGoods, isDeclined } from '../returnContent';
import { ReturnPhoto } from './ReturnPhoto';
import { ReturnStateBadge } from './ReturnStateBadge';

function getAmountLabelKey(record) {
  if (record.state === 'credited') {
    return 'credited';
  }
  return isDeclined(record) ? 'notCredited' : 'toBeCredited';
}

/** What is returned, for how much and why. `children` are further KeyValue rows. */
export function ReturnSummary({
  record,
  badge = <ReturnStateBadge state={record.state} />,
  isInScope,
  children,
}) {
  const { t } = useTranslation('returns');
  const linkTo = useRouteLink({ isInScope });

  return (
    <Card gap="lg">
      <Row gap="md" align="flex-start">
        <IconChip icon="package-variant" />
        <Row justify="space-between" align="flex-start" rowGap="xs" wrap grow>
          <Stack gap="xxs" style={styles.title}>
            <Text variant="bodyStrong">{describeGoods(record, t)}</Text>
            <Text variant="caption" tone="secondary">
              {t('shippedOnOrder', {
                code: record.productCode,
                qty: record.shippedQty,
                unit: record.unit,
              })}
            </Text>
          </Stack>
          {badge}
        </Row>
      </Row>
      <Stack>
        <KeyValue label={t('unitPrice')} amount={formatMoney(record.unitPrice)} />
        <KeyValue
          label={t(getAmountLabelKey(record))}
          amount={formatMoney(record.amount)}
          tone={{ credited: 'success', notCredited: 'secondary' }[getAmountLabelKey(record)]}
        />
        <KeyValue
          label={t('order')}
          value={record.orderNo}
          onPress={linkTo(Route.OrderDetail, { id: record.orderId })}
        />
        <DealerKeyValue record={record} isInScope={isInScope} />
        {children}
      </Stack>
      <Note text={record.reason} />
      {record.photoPath ? <ReturnPhoto photoPath={record.photoPath} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
