import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useIsNarrowWindow } from '../../hooks';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { spacing } from '../theme/tokens';
import { CountBadge } from './Badge';
import { IconChip } from './IconChip';

const COLUMN_COUNT = 4;

const getAccessibleName = ({ label, count }) => (count ? `${label}, ${count}` : label);

function TileIcon({ tile }) {
  return (
    <View>
      <IconChip icon={tile.icon} tone={tile.tone} size={44} />
      <CountBadge count={tile.count} style={styles.count} />
    </View>
  );
}

function Tile({ tile }) {
  // In a narrow window, a word such as "Departments" no longer fits a quarter of a card.
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable label={getAccessibleName(tile)} onPress={tile.onPress} style={styles.tile}>
      <TileIcon tile={tile} />
      <Text
        variant="captionStrong"
        align="center"
        maxFontSizeMultiplier={1.2}
        style={isNarrow && styles.narrowLabel}
      >
        {tile.label}
      </Text>
    </Touchable>
  );
}

function WideTile({ tile }) {
  return (
    <Touchable label={getAccessibleName(tile)} onPress={tile.onPress} style={styles.wideTile}>
      <View style={styles.tile}>
        <TileIcon tile={tile} />
      </View>
      <Text variant="label" grow>
        {tile.label}
      </Text>
      <View style={styles.chevron}>
        <Icon name="chevron-right" />
      </View>
    </Touchable>
  );
}

/**
 * `{icon, label, tone?, count?, onPress}` tiles, four to a row. One without `onPress` is left out,
 * and one that is alone in its row spans it.
 */
export function TileGrid({ tiles }) {
  const shownTiles = tiles.filter((tile) => tile.onPress);
  const wideTile = shownTiles.length % COLUMN_COUNT === 1 ? shownTiles.at(-1) : undefined;
  const gridTiles = shownTiles.filter((tile) => tile !== wideTile);
  return (
    <Stack>
      {gridTiles.length > 0 && (
        <Row gap="none" rowGap="lg" align="flex-start" wrap style={styles.grid}>
          {gridTiles.map((tile) => (
            <Tile key={tile.label} tile={tile} />
          ))}
        </Row>
      )}
      {gridTiles.length > 0 && wideTile && <Divider bold />}
      {wideTile && <WideTile tile={wideTile} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md },
  tile: { width: `${100 / COLUMN_COUNT}%`, alignItems: 'center', gap: spacing.xs + spacing.xxs },
  // Its box is as wide as the grid, so that its icon lines up with the first column.
  wideTile: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  chevron: { marginRight: spacing.md },
  narrowLabel: { fontSize: 11, letterSpacing: -0.2 },
  count: { position: 'absolute', top: -8, right: -10 },
});
