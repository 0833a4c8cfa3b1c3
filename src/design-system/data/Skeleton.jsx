import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Row, Stack } from '../basics/Layout';
import { Card } from '../content/Card';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

const PULSE_DURATION_MS = 800;

function Block({ width, height = 12 }) {
  const colors = useColors();
  return <View style={[styles.block, { width, height, backgroundColor: colors.outline }]} />;
}

function RowPlaceholder() {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Block width={40} height={40} />
        <Stack grow>
          <Block width="60%" />
          <Block width="85%" height={10} />
          <Block width="35%" height={10} />
        </Stack>
      </Row>
    </Card>
  );
}

function HeadlinePlaceholder() {
  return (
    <Card gap="lg">
      <Block width="30%" />
      <Block width="60%" height={28} />
      <Block width="90%" />
    </Card>
  );
}

/** Pulsing placeholders: `rowCount` cards, under a headline when `hasHeadline`. */
export function Skeleton({ rowCount = 4, hasHeadline }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.container, pulseStyle]}
    >
      {hasHeadline && <HeadlinePlaceholder />}
      {Array.from({ length: rowCount }, (_, index) => (
        <RowPlaceholder key={index} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  block: { borderRadius: radius.field },
});
