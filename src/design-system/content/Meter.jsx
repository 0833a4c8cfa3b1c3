import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

/**
 * A bar of `{value, tone}` segments out of `total`; segments past the total share the whole bar.
 * Values may be money strings: they set widths only. `label` says the same in words.
 */
export function Meter({ segments, total = 0, label }) {
  const colors = useColors();
  const sizes = segments.map((segment) => Math.max(Number(segment.value), 0));
  const filledSize = sizes.reduce((sum, size) => sum + size, 0);
  const scale = Math.max(Number(total), filledSize);
  const getFill = (tone = 'primary') => colors[`${tone}Fill`] ?? colors[tone];

  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : {})}
      style={[styles.track, { backgroundColor: colors.neutralContainer }]}
    >
      {segments.map(({ tone }, index) =>
        sizes[index] > 0 ? (
          <View
            key={index}
            style={[
              styles.segment,
              { width: `${(sizes[index] / scale) * 100}%`, backgroundColor: getFill(tone) },
            ]}
          />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  segment: { flexShrink: 1, minWidth: 3 },
});
