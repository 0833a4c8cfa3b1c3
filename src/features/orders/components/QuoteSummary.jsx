import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api';
import { Callout, Link, Row, Stack, Text } from '../../../design-system';
import { describeError, formatMoney } from '../../../utils';

function QuoteError({ quote }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return quote.error && isOnline ? (
    <Callout tone="error" message={describeError(quote.error)}>
      {!quote.error.isRefusal && (
        <Link label={t('actions.retry')} onPress={quote.refetch} tone="error" hasChevron={false} />
      )}
    </Callout>
  ) : null;
}

/** The total above Submit, with a `caption` under its label. */
export function QuoteSummary({ quote, label, caption, captionTone = 'secondary' }) {
  return (
    <>
      <QuoteError quote={quote} />
      <Row>
        <Stack gap="none" grow>
          <Text tone="secondary">{label}</Text>
          {caption ? (
            <Text variant="caption" tone={captionTone}>
              {caption}
            </Text>
          ) : null}
        </Stack>
        <Text variant="amountLarge" tone={quote.isCurrent ? 'text' : 'secondary'}>
          {formatMoney(quote.data?.total)}
        </Text>
      </Row>
    </>
  );
}
