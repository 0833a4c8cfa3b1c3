import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Sheet } from '../sheets/Sheet';
import { useSheet } from '../sheets/useSheet';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { useInputBoxStyle } from './Input';

const EMPTY_VALUE = '';

/**
 * The platform's picker over `{value, label}` options with string values: a dropdown, or on iOS a
 * wheel in a sheet. No choice is null.
 */
export function NativePicker({
  label,
  options,
  value,
  onChange,
  placeholder,
  isOptional,
  isDisabled,
  hasError,
}) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const sheet = useSheet();
  const boxStyle = useInputBoxStyle({ hasError, isDisabled });
  const emptyLabel = placeholder ?? t(isOptional ? 'none' : 'form.choose');
  const items =
    isOptional || !value ? [{ value: EMPTY_VALUE, label: emptyLabel }, ...options] : options;

  const renderPicker = (selectedValue, onSelect, style) => (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      enabled={!isDisabled}
      selectedValue={selectedValue ?? EMPTY_VALUE}
      onValueChange={(itemValue) => onSelect(itemValue === EMPTY_VALUE ? null : itemValue)}
      dropdownIconColor={colors.secondary}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    const textStyle = { color: colors.text, fontFamily: fonts.body.fontFamily };
    return (
      <View style={[boxStyle, styles.dropdownBox]}>
        {renderPicker(value, onChange, [styles.dropdown, textStyle])}
      </View>
    );
  }

  // The wheel reports every row that it stops on, so the sheet holds the choice until Done.
  function confirmWheel() {
    sheet.close();
    onChange(sheet.value);
  }

  const text = options.find((option) => option.value === value)?.label ?? emptyLabel;
  return (
    <>
      <Touchable
        label={`${label}, ${text}`}
        onPress={() => sheet.open(value ?? null)}
        isDisabled={isDisabled}
        style={boxStyle}
      >
        <Text tone={value ? 'text' : 'secondary'} grow>
          {text}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <Sheet sheet={sheet} title={label}>
        {renderPicker(sheet.value, sheet.open)}
        <Button label={t('actions.done')} onPress={confirmWheel} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  dropdownBox: { paddingHorizontal: spacing.sm },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: 14,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});
