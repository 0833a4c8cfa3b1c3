import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useColors } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';

// Keeps part of the previous tab in view, as a hint that the row scrolls.
const SCROLL_MARGIN = 96;

/**
 * Underlined `{value, label, count?}` tabs that scroll when they do not fit.
 * Inside padded content, `isInset` makes them run to the screen's edges.
 */
export function Tabs({ options, value, onChange, isInset }) {
  const colors = useColors();
  const scrollRef = useRef(null);
  const offsetsByValue = useRef(new Map()).current;

  function revealTab(tabValue, animated) {
    const x = Math.max((offsetsByValue.get(tabValue) ?? 0) - SCROLL_MARGIN, 0);
    scrollRef.current?.scrollTo({ x, animated });
  }

  return (
    <View style={[styles.bar, isInset && styles.inset, { borderColor: colors.outline }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) => {
                offsetsByValue.set(option.value, nativeEvent.layout.x);
                if (isSelected) {
                  revealTab(option.value, false);
                }
              }}
              onPress={() => {
                revealTab(option.value, true);
                onChange(option.value);
              }}
              style={styles.tab}
            >
              <Text variant="label" tone={isSelected ? 'primary' : 'secondary'}>
                {option.count ? `${option.label} ${option.count}` : option.label}
              </Text>
              {isSelected && (
                <View style={[styles.underline, { backgroundColor: colors.primary }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, marginBottom: spacing.sm },
  inset: { marginHorizontal: -spacing.lg, marginBottom: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 1,
  },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: spacing.xs,
    right: spacing.xs,
    height: 2,
    borderRadius: 1,
  },
});
