import { useTranslation } from 'react-i18next';
import { Card, ChoiceField, MobileField, MultilineField, TextField } from '../../../design-system';

const APPLICANT_SIDES = ['dealer', 'sales'];

/** `isOwn` lets the phone offer its owner's details. */
export function ApplicantFields({ isOwn }) {
  const { t } = useTranslation('applications');
  const sideOptions = APPLICANT_SIDES.map((side) => ({ value: side, label: t(`sides.${side}`) }));
  return (
    <Card gap="lg">
      <TextField
        name="name"
        label={t('name')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete={isOwn ? 'name' : 'off'}
      />
      <TextField
        name="company"
        label={t('company')}
        icon="domain"
        isWrapped
        autoCapitalize="words"
      />
      <MobileField
        name="mobile"
        label={t('mobile')}
        hint={t('mobileHint')}
        autoComplete={isOwn ? 'tel' : 'off'}
      />
      <ChoiceField name="side" label={t('side')} hint={t('sideHint')} options={sideOptions} />
      <MultilineField name="note" label={t('note')} placeholder={t('noteHint')} isOptional />
    </Card>
  );
}
