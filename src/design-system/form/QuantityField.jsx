import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_QUANTITY, parseIntegerInput } from '../../utils';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { BareInput, useInputBoxStyle } from '../controls/Input';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { MAX_FONT_SCALE } from '../theme/typography';
import { ErrorText } from './FieldFrame';
import { useField, useNextFieldProps } from './useField';

const WIDE_INPUT_WIDTH = 68;

/** A width that fits `text` at the phone's text size. */
function useInputWidth(text) {
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  return (text.length > 4 ? WIDE_INPUT_WIDTH : MIN_TOUCH_SIZE) * fontScale;
}

/**
 * A typed or stepped quantity bound to `name`, at the end of a row that starts with `children`, or
 * with `label`. With `onRemove`, stepping down from `min` removes the line.
 */
export function QuantityField({ name, label, min = 1, max = MAX_QUANTITY, onRemove, children }) {
  const { t } = useTranslation();
  const field = useField(name, { isTextInput: true });
  const nextFieldProps = useNextFieldProps(name);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(field.error) });
  const text = String(field.value ?? '');
  const inputWidth = useInputWidth(text);
  const quantity = parseIntegerInput(text).value ?? min - 1;
  const removesLine = Boolean(onRemove) && quantity <= min;

  function stepBy(step) {
    field.onChange(String(Math.min(Math.max(quantity + step, min), max)));
  }

  return (
    <Stack gap="xs">
      <Row>
        <Stack gap="xxs" grow>
          {children ?? <Text variant="label">{label}</Text>}
        </Stack>
        <View style={[boxStyle, styles.stepper]}>
          <IconButton
            icon={removesLine ? 'trash-can-outline' : 'minus'}
            label={t(removesLine ? 'form.remove' : 'form.decrease', { label })}
            onPress={removesLine ? onRemove : () => stepBy(-1)}
            isDisabled={!removesLine && quantity <= min}
            tone="primary"
            isPlain
          />
          <View style={[styles.inputBox, { width: inputWidth }]}>
            <BareInput
              ref={field.ref}
              variant="amount"
              aria-label={label}
              inputMode="numeric"
              selectTextOnFocus
              value={text}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              style={styles.input}
              {...nextFieldProps}
            />
          </View>
          <IconButton
            icon="plus"
            label={t('form.increase', { label })}
            onPress={() => stepBy(1)}
            isDisabled={quantity >= max}
            tone="primary"
            isPlain
          />
        </View>
      </Row>
      <ErrorText message={field.error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  inputBox: { flexDirection: 'row', alignSelf: 'stretch' },
  input: { textAlign: 'center' },
});
