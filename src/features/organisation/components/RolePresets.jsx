import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, FieldFrame, Row } from '../../../design-system';
import { changeFieldValue } from '../../../utils';
import { useCanGrant } from '../grants';

/** Replaces the form's permissions with a preset's, and names the role unless the user has. */
export function RolePresets({ presets }) {
  const { t } = useTranslation('organisation');
  const form = useFormContext();
  const grants = useWatch({ name: 'permissions' });
  const canGrant = useCanGrant();
  const grantablePresets = presets.filter((preset) => preset.permissions.every(canGrant));
  const getName = (preset) => t(`presets.${preset.key}`);

  function applyPreset(preset) {
    changeFieldValue(form, 'permissions', preset.permissions);
    if (['', ...presets.map(getName)].includes(form.getValues('name').trim())) {
      changeFieldValue(form, 'name', getName(preset));
    }
  }

  return grantablePresets.length > 0 ? (
    <FieldFrame label={t('roles.preset')} hint={t('roles.presetHint')}>
      <Row wrap role="radiogroup" aria-label={t('roles.preset')}>
        {grantablePresets.map((preset) => (
          <Chip
            key={preset.key}
            label={getName(preset)}
            isSelected={preset.permissions.join() === grants.join()}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </Row>
    </FieldFrame>
  ) : null;
}
