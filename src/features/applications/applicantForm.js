import * as yup from 'yup';
import { choiceRule, mobileRule, noteRule, textRule } from '../../utils';

export const applicantSchema = yup.object({
  name: textRule(),
  company: textRule(),
  mobile: mobileRule(),
  side: choiceRule(),
  note: noteRule(),
});

export function toApplicantValues(application = {}) {
  const { name = '', company = '', mobile = '', side = null, note = '' } = application;
  return { name, company, mobile, side, note };
}
