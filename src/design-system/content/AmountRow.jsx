import { StyleSheet } from 'react-native';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';

// Any narrower, and a document number or an amount in the text would break in the middle.
const MIN_CONTENT_WIDTH = 108;

/** `children` with an `amount` at the end, which moves below them when both do not fit. */
export function AmountRow({ amount, tone, children, ...rowProps }) {
  return (
    <Row justify="flex-end" rowGap="xxs" wrap {...rowProps}>
      <Stack gap="xxs" style={styles.content}>
        {children}
      </Stack>
      {amount ? (
        <Text variant="amount" tone={tone}>
          {amount}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CONTENT_WIDTH },
});
