import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks';
import { Row } from '../basics/Layout';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { spacing } from '../theme/tokens';
import { CountBadge } from './Badge';
import { IconChip } from './IconChip';

/** `{icon, label, tone?, count?, onPress}` tiles, four to a row. One without `onPress` is left out. */
export function TileGrid({ tiles }) {
  // In a narrow window, a word such as "Applications" no longer fits a quarter of a card.
  const isNarrow = useIsNarrowWindow();
  return (
    <Row gap="none" rowGap="lg" align="flex-start" wrap style={styles.grid}>
      {tiles
        .filter((tile) => tile.onPress)
        .map(({ icon, label, tone, count, onPress }) => (
          <Touchable
            key={label}
            label={count ? `${label}, ${count}` : label}
            onPress={onPress}
            style={styles.tile}
          >
            <View>
              <IconChip icon={icon} tone={tone} size={44} />
              <CountBadge count={count} style={styles.count} />
            </View>
            <Text
              variant="captionStrong"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={isNarrow && styles.narrowLabel}
            >
              {label}
            </Text>
          </Touchable>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md },
  tile: { width: '25%', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  narrowLabel: { fontSize: 11, letterSpacing: -0.2 },
  count: { position: 'absolute', top: -8, right: -10 },
});
