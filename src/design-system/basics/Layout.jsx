import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** A column. `gap` and `padding` are keys of `spacing`; `grow` takes the free space. */
export function Stack({
  gap = 'md',
  rowGap = gap,
  padding,
  align,
  justify,
  grow,
  style,
  ...props
}) {
  const layout = {
    columnGap: spacing[gap],
    rowGap: spacing[rowGap],
    padding: spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

/** A row, centred vertically. It takes the props of Stack, and `wrap` with its own `rowGap`. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  return (
    <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
