import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Gradient, radius, spacing, Stack, Text, useColors } from '../../../design-system';

/** The mark of assets/logo.svg, in violet on white. */
function Logo() {
  const colors = useColors();
  return (
    <View style={[styles.logo, { backgroundColor: colors.onGradient }]} aria-hidden>
      <Svg width={56} height={56} viewBox="4 4 100 100">
        <G fill="none" stroke={colors.gradientStart} strokeWidth={6} strokeLinecap="round">
          <Path d="M38 77H69.5A11.5 11.5 0 0 0 69.5 54H38.5A11.5 11.5 0 0 1 38.5 31H70" />
          <Circle cx={31} cy={77} r={6.5} />
          <Circle cx={77} cy={31} r={6.5} />
          <Circle cx={54} cy={54} r={5} fill={colors.gradientStart} />
        </G>
      </Svg>
    </View>
  );
}

export function BrandHeader() {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  return (
    <Gradient style={[styles.header, { paddingTop: insets.top + 56 }]}>
      <Logo />
      <Stack gap="xs">
        <Text variant="figure" tone="onGradient">
          Dealerlane
        </Text>
        <Text tone="onGradientSecondary">{t('tagline')}</Text>
      </Stack>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl + spacing.xs,
    paddingBottom: 64,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
  },
  logo: { alignSelf: 'flex-start', borderRadius: radius.card },
});
