import { StyleSheet } from 'react-native';
import { Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { useColors } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';

/** Words that a person wrote, such as a reason, inside a Card. Nothing shows without `text`. */
export function Note({ label, text }) {
  const colors = useColors();
  if (!text) {
    return null;
  }
  return (
    <Stack gap="xxs" padding="md" style={[styles.note, { backgroundColor: colors.background }]}>
      {label ? (
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      ) : null}
      <Text variant="bodySmall" selectable>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { borderRadius: radius.field },
});
