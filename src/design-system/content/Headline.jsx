import { StyleSheet } from 'react-native';
import { Gradient } from '../basics/Gradient';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { radius, spacing } from '../theme/tokens';

/** The figure that a screen leads with, under its `label`, with a `badge` element beside that. */
export function Headline({ label, value, badge, tone, labelTone = 'secondary' }) {
  return (
    <Stack gap="none">
      <Row>
        <Text variant="caption" tone={labelTone} grow>
          {label}
        </Text>
        {badge}
      </Row>
      <Text variant="figure" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Stack>
  );
}

/** Small `{label, value, tone?}` figures side by side. They wrap when they do not fit. */
export function FigureRow({ figures, tone, labelTone = 'secondary' }) {
  return (
    <Row gap="md" align="flex-start" wrap>
      {figures.map((figure) => (
        <Stack key={figure.label} gap="xxs" style={styles.figure}>
          <Text variant="caption" tone={labelTone}>
            {figure.label}
          </Text>
          <Text variant="amount" tone={figure.tone ?? tone}>
            {figure.value}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

/** A Headline and its `figures` on the brand gradient. */
export function HeadlineCard({ label, value, badge, figures = [], children }) {
  const tones = { tone: 'onGradient', labelTone: 'onGradientSecondary' };
  return (
    <Gradient style={styles.card}>
      <Headline label={label} value={value} badge={badge} {...tones} />
      {figures.length > 0 && <FigureRow figures={figures} {...tones} />}
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.headline, padding: spacing.lg, gap: spacing.md },
  figure: { flexGrow: 1, minWidth: '26%' },
});
