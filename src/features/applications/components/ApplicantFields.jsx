import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { Card, ChoiceField, MobileField, MultilineField, TextField } from '../../../design-system';
import { choiceRule, mobileRule, textRule } from '../../../utils';

const APPLICANT_SIDES = ['dealer', 'sales'];

export const applicantSchema = yup.object({
  name: textRule(),
  company: textRule(),
  mobile: mobileRule(),
  side: choiceRule(),
  note: textRule({ max: 500, isOptional: true }),
});

export function toApplicantValues(application = {}) {
  const { name = '', company = '', mobile = '', side = null, note = '' } = application;
  return { name, company, mobile, side, note };
}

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
