import { StyleSheet } from 'react-native';
import { Icon, Row, spacing, Stack } from '../../../design-system';

// Deeper rows would leave too little width on a small phone; they name their parent instead.
const MAX_INDENT_DEPTH = 3;

/** Indents a card of a tree that is listed depth first. */
export function TreeRow({ depth, children }) {
  const indent = Math.max(Math.min(depth, MAX_INDENT_DEPTH) - 1, 0) * spacing.lg;
  return (
    <Row gap="xxs" align="flex-start" style={{ paddingLeft: indent }}>
      {depth > 0 && (
        <Stack style={styles.elbow}>
          <Icon name="subdirectory-arrow-right" size={16} />
        </Stack>
      )}
      <Stack grow>{children}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ elbow: { paddingTop: spacing.xl } });
