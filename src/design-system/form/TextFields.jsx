import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { Input } from '../controls/Input';
import { FieldFrame } from './FieldFrame';
import { useField, useNextFieldProps } from './useField';

/** A text input bound to `name`. Other props go to Input, and on to TextInput. */
export function TextField({ name, label, hint, isOptional, ...inputProps }) {
  const field = useField(name, { isTextInput: !inputProps.isDisabled });
  const nextFieldProps = useNextFieldProps(name);
  return (
    <FieldFrame label={label} hint={hint} error={field.error} isOptional={isOptional}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={Boolean(field.error)}
        {...(inputProps.multiline ? {} : nextFieldProps)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** It grows with its text. iOS keeps the cursor above the keyboard only if it does not scroll. */
export function MultilineField(props) {
  return <TextField multiline scrollEnabled={false} {...props} />;
}

export function AddressField(props) {
  return <TextField icon="map-marker-outline" autoComplete="street-address" isWrapped {...props} />;
}

/** For accounts, tax IDs and numbers of documents, which the keyboard must not correct. */
export function CodeField(props) {
  return <TextField autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function MobileField(props) {
  return <TextField icon="phone-outline" inputMode="tel" {...props} />;
}

/** `isSigned` gives a keyboard with a minus sign, which the decimal pad lacks on iOS. */
export function MoneyField({ isSigned, ...props }) {
  const keyboardProps = isSigned
    ? { keyboardType: 'numbers-and-punctuation' }
    : { inputMode: 'decimal' };
  return <TextField prefix="¥" placeholder="0.00" {...keyboardProps} {...props} />;
}

export function IntegerField(props) {
  return <TextField inputMode="numeric" {...props} />;
}

export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <CodeField
      icon="lock-outline"
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      action={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          isPlain
        />
      }
      {...props}
    />
  );
}
