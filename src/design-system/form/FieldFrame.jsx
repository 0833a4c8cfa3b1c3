import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { IconButton } from '../controls/IconButton';
import { useInputBoxStyle } from '../controls/Input';
import { spacing } from '../theme/tokens';
import { getErrorMessage, useMountedFields } from './useField';

export function ErrorText({ message }) {
  return message ? (
    <Text variant="captionStrong" tone="error" role="alert">
      {message}
    </Text>
  ) : null;
}

/** Shows the error of a value that has no control of its own, such as a list of lines. */
export function FieldError({ name }) {
  const { errors } = useFormState({ name });
  useMountedFields([name]);
  return <ErrorText message={getErrorMessage(get(errors, name))} />;
}

/** The label above a control, and its error or `hint` below. */
export function FieldFrame({ label, hint, error, isOptional, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Row>
        <Text variant="label" grow>
          {label}
        </Text>
        {isOptional ? (
          <Text variant="caption" tone="secondary">
            {t('form.optional')}
          </Text>
        ) : null}
      </Row>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** A field that shows its chosen `text` and opens a chooser. `onClear` empties an optional one. */
export function ChooserField({ text, placeholder, icon, isDisabled, onPress, onClear, ...frame }) {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle({ hasError: Boolean(frame.error), isDisabled });
  const canClear = Boolean(frame.isOptional && text && !isDisabled);
  return (
    <FieldFrame {...frame}>
      <View style={[boxStyle, canClear && styles.clearableBox]}>
        <Touchable
          label={text ? `${frame.label}, ${text}` : frame.label}
          onPress={onPress}
          isDisabled={isDisabled}
          style={styles.chooser}
        >
          {icon ? <Icon name={icon} /> : null}
          <Text tone={text ? 'text' : 'secondary'} numberOfLines={2} grow>
            {text || (placeholder ?? t('form.choose'))}
          </Text>
          {!canClear && !isDisabled && <Icon name="chevron-down" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={t('form.clearField', { label: frame.label })}
            onPress={onClear}
            isPlain
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  clearableBox: { paddingRight: spacing.xxs },
  chooser: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
