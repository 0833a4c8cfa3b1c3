import { FlatList, StyleSheet } from 'react-native';
import { Stack } from '../basics/Layout';
import { useContentPadding } from '../screen/Screen';
import { spacing } from '../theme/tokens';
import { OfflineFormBanner } from './FormScreen';
import { useMountedFields } from './useField';
import { useInvalidLineScroll } from './useInvalidLineScroll';

// Registering here puts the lines after the header's fields in the order of the return key.
function ListHeader({ fieldNames, children }) {
  useMountedFields(fieldNames, { isTextInput: true });
  return (
    <Stack style={styles.header}>
      <OfflineFormBanner />
      {children}
    </Stack>
  );
}

/**
 * The body of a FormScreen with `hasOwnScroll`. It mounts only the lines near the viewport, and the
 * form keeps the values and errors of the others. Other props go to FlatList.
 *
 * @param {object} props
 * @param {string[]} props.fieldNames the name of the text input on each line of `data`
 * @param {number} [props.refusedIndex] a line to scroll to, whose problem is not a field error
 */
export function FormList({ fieldNames, refusedIndex = -1, header, ...listProps }) {
  const padding = useContentPadding();
  const scrollProps = useInvalidLineScroll(fieldNames, refusedIndex);
  return (
    // FlatList, because recycling a row would move a focused input to another line.
    <FlatList
      {...scrollProps}
      windowSize={3}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      ListHeaderComponent={<ListHeader fieldNames={fieldNames}>{header}</ListHeader>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
