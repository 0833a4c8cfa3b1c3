import { StyleSheet } from 'react-native';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { Link } from '../controls/Link';
import { spacing } from '../theme/tokens';

/** A heading over its `children`. `action` is the props of a Link, shown when it has `onPress`. */
export function Section({ title, action, children }) {
  return (
    <Stack style={styles.section}>
      <Row>
        <Text variant="heading" role="heading" grow>
          {title}
        </Text>
        {action?.onPress ? <Link hasChevron={false} {...action} /> : null}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
});
