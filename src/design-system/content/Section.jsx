import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { Link } from '../controls/Link';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { ListRow } from './ListRow';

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

/** A card that opens to show its `children`, as the rows of a divided Card. */
export function ExpandableCard({ title, subtitle, isInitiallyOpen = false, children }) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <Card isDivided>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsOpen(!isOpen)}
        aria-expanded={isOpen}
      />
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
});
