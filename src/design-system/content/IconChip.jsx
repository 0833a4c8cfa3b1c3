import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../utils';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useToneColors } from '../theme/ThemeProvider';

const AVATAR_TONES = ['primary', 'info', 'success', 'warning'];

function TintedSquare({ tone, size, children }) {
  const { background } = useToneColors(tone);
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.square, shape, { backgroundColor: background }]} aria-hidden>
      {children}
    </View>
  );
}

export function IconChip({ icon, tone = 'primary', size = 40 }) {
  return (
    <TintedSquare tone={tone} size={size}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </TintedSquare>
  );
}

function chooseTone(name) {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length];
}

/** Initials on a tint. Without `tone`, a name always gets the same one. */
export function Avatar({ name, tone = chooseTone(name), size = 40 }) {
  return (
    <TintedSquare tone={tone} size={size}>
      <Text variant={size > 48 ? 'subtitle' : 'label'} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </TintedSquare>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
