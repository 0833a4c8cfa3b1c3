import { StyleSheet } from 'react-native';
import { Icon } from '../basics/Icon';
import { Row } from '../basics/Layout';
import { Text } from '../basics/Text';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

/** A dark strip with a short status. It is the body of the offline banner and of toasts. */
export function Banner({ icon, title, message, role = 'status', style, children }) {
  const colors = useColors();
  return (
    <Row role={role} style={[styles.banner, { backgroundColor: colors.inverse }, style]}>
      <Icon name={icon} size={18} tone="onInverse" />
      <Row rowGap="none" wrap style={styles.texts}>
        <Text variant="label" tone="onInverse" style={styles.text}>
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" tone="onInverse" style={styles.text}>
            {message}
          </Text>
        ) : null}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.field, paddingHorizontal: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm + spacing.xxs },
  text: { flexShrink: 1 },
});
