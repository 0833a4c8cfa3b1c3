import * as yup from 'yup';
import { createChoiceRule, createMobileRule, createNoteRule, createTextRule } from '../../utils';

export const applicantSchema = yup.object({
  name: createTextRule(),
  company: createTextRule(),
  mobile: createMobileRule(),
  side: createChoiceRule(),
  note: createNoteRule(),
});

export function toApplicantValues(application = {}) {
  const { name = '', company = '', mobile = '', side = null, note = '' } = application;
  return { name, company, mobile, side, note };
}
