import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { IsInSheetContext } from '../sheets/context';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { MAX_FONT_SCALE } from '../theme/typography';

/** The style of the bordered box around an input or a chosen value. */
export function useInputBoxStyle({ isFocused, hasError, isDisabled }) {
  const colors = useColors();
  const accentColor = hasError ? colors.error : colors.primary;
  return [
    styles.box,
    {
      backgroundColor: isDisabled ? colors.neutralContainer : colors.surface,
      borderColor: isFocused || hasError ? accentColor : colors.controlOutline,
    },
    isFocused && { boxShadow: `0 0 0 1px ${accentColor}` },
  ];
}

/** A themed TextInput with no box. In a sheet, it keeps the sheet above the keyboard. */
export function BareInput({ variant = 'body', style, ...props }) {
  const { colors, fonts, dark } = useTheme();
  const Component = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const { fontFamily, fontWeight } = fonts[variant];
  return (
    <Component
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text, fontFamily, fontWeight }, style]}
      {...props}
    />
  );
}

/**
 * A boxed text input, with an `icon` or `prefix` before it and a `suffix` or `action` after.
 * `isWrapped` starts one line high, and grows to show a long value.
 */
export function Input({
  icon,
  prefix,
  suffix,
  action,
  hasError,
  isDisabled,
  isWrapped,
  onBlur,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError, isDisabled });
  return (
    <View style={[boxStyle, action && styles.withAction]}>
      {icon ? <Icon name={icon} tone={isFocused ? 'text' : 'secondary'} /> : null}
      {prefix ? <Text tone="secondary">{prefix}</Text> : null}
      <BareInput
        readOnly={isDisabled}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        multiline={isWrapped}
        style={[isWrapped && styles.wrapped, props.multiline && styles.multiline]}
        {...props}
      />
      {suffix ? <Text tone="secondary">{suffix}</Text> : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  withAction: { paddingRight: spacing.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wrapped: { alignSelf: 'center', paddingVertical: spacing.md },
  multiline: { minHeight: 92, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
