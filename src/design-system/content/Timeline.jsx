import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { OptionalTouchable } from '../basics/Touchable';
import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { AmountRow } from './AmountRow';

const NODE_RADIUS = 12;
const NODE_SIZE = NODE_RADIUS * 2;
const STYLES_BY_STATE = {
  done: { icon: 'check', tone: 'success', titleTone: 'text' },
  current: { icon: 'clock-outline', tone: 'primary' },
  failed: { icon: 'close', tone: 'error', titleTone: 'text' },
  upcoming: { icon: 'circle-small', tone: 'neutral', titleTone: 'secondary' },
};

// Android computes a percentage coordinate once, so a stretched viewBox follows the step's height.
function Connector({ color }) {
  return (
    <View style={styles.connector}>
      <Svg width="100%" height="100%" viewBox="0 0 2 2" preserveAspectRatio="none">
        <Line x1={1} x2={1} y1={0} y2={2} stroke={color} strokeWidth={2} />
      </Svg>
    </View>
  );
}

function TimelineStep({ step, isLast }) {
  const colors = useColors();
  const { icon, tone, titleTone } = STYLES_BY_STATE[step.state ?? 'done'];
  const nodeTone = step.tone ?? tone;
  return (
    <Row gap="md" align="stretch">
      <View style={styles.rail} aria-hidden>
        <Stack align="center" justify="center" style={styles.node}>
          <Svg width={NODE_SIZE} height={NODE_SIZE} style={StyleSheet.absoluteFill}>
            <Circle
              cx={NODE_RADIUS}
              cy={NODE_RADIUS}
              r={NODE_RADIUS}
              fill={colors[`${nodeTone}Container`]}
            />
          </Svg>
          <Icon name={step.icon ?? icon} tone={nodeTone} size={14} />
        </Stack>
        {!isLast && <Connector color={colors.outline} />}
      </View>
      <OptionalTouchable onPress={step.onPress} style={[styles.body, !isLast && styles.spaced]}>
        <AmountRow amount={step.amount} align="flex-start">
          <Text variant="bodyStrong" tone={titleTone ?? nodeTone}>
            {step.title}
          </Text>
        </AmountRow>
        {step.subtitle ? (
          <Text variant="caption" tone="secondary">
            {step.subtitle}
          </Text>
        ) : null}
        {step.note ? <Text variant="bodySmall">{step.note}</Text> : null}
      </OptionalTouchable>
      {step.action}
    </Row>
  );
}

/**
 * A vertical track of `{title, subtitle?, note?, amount?, state?, icon?, tone?, onPress?}` steps.
 * `state` is 'done' (the default), 'current', 'failed' or 'upcoming'. `action` is a control at the end.
 */
export function Timeline({ steps }) {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: NODE_SIZE },
  node: { height: NODE_SIZE },
  connector: {
    position: 'absolute',
    top: NODE_SIZE + spacing.xxs,
    bottom: spacing.xxs,
    left: NODE_RADIUS - 1,
    width: 2,
  },
  body: { flex: 1, gap: spacing.xxs, paddingTop: spacing.xxs },
  spaced: { paddingBottom: spacing.lg },
});
