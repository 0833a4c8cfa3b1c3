import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, Stack, Text, TruncatedRows } from '../../../design-system';
import { formatMoney, groupDigits } from '../../../utils';

const TONES_BY_CHANGE = {
  added: 'success',
  increased: 'info',
  reduced: 'warning',
  removed: 'error',
};

function classifyChange({ oldLine, newLine }) {
  if (!oldLine || !newLine) {
    return oldLine ? 'removed' : 'added';
  }
  if (oldLine.qty === newLine.qty) {
    return 'unchanged';
  }
  return newLine.qty > oldLine.qty ? 'increased' : 'reduced';
}

/** Pairs each product's old and new line, with the changed ones first. */
function pairLines(oldLines, newLines) {
  const pairs = new Map(oldLines.map((oldLine) => [oldLine.productId, { oldLine }]));
  newLines.forEach((newLine) =>
    pairs.set(newLine.productId, { ...pairs.get(newLine.productId), newLine }),
  );
  const rows = [...pairs.values()].map((pair) => ({ ...pair, change: classifyChange(pair) }));
  const isUnchanged = (row) => row.change === 'unchanged';
  return [...rows.filter((row) => !isUnchanged(row)), ...rows.filter(isUnchanged)];
}

function describeTransition(oldText, newText) {
  return oldText && newText && oldText !== newText ? `${oldText} → ${newText}` : newText || oldText;
}

function ChangedLineRow({ oldLine, newLine, change }) {
  const { t } = useTranslation('orders');
  const { productName, unit } = newLine ?? oldLine;
  const describeField = (formatLine) =>
    describeTransition(oldLine && formatLine(oldLine), newLine && formatLine(newLine));
  const quantity = describeField((line) => groupDigits(line.qty));
  const unitPrice = describeField((line) => formatMoney(line.unitPrice));
  return (
    <ListRow
      title={productName}
      subtitle={`${quantity} ${unit} × ${unitPrice}`}
      trailing={
        <Stack gap="xxs" align="flex-end">
          {newLine ? <Text variant="amount">{formatMoney(newLine.amount)}</Text> : null}
          {oldLine && change !== 'unchanged' ? (
            <Text variant="caption" tone="secondary" isStruck>
              {formatMoney(oldLine.amount)}
            </Text>
          ) : null}
        </Stack>
      }
    >
      {change !== 'unchanged' && (
        <Badge label={t(`lineChanges.${change}`)} tone={TONES_BY_CHANGE[change]} />
      )}
    </ListRow>
  );
}

export function ChangedLineRows({ oldLines, newLines }) {
  return (
    <Card isDivided>
      <TruncatedRows
        items={pairLines(oldLines, newLines)}
        keyExtractor={(row) => (row.newLine ?? row.oldLine).productId}
        renderItem={(row) => <ChangedLineRow {...row} />}
      />
    </Card>
  );
}
