import { useTranslation } from 'react-i18next';
import { FormLoader, FormScreen, useValidatedForm } from '../../../design-system';
import { applicantSchema, toApplicantValues } from '../applicantForm';
import { ApplicantFields } from '../components/ApplicantFields';
import { useApplicationQuery, useUpdateApplication } from '../hooks';

function ApplicationForm({ application, onSaved }) {
  const { t } = useTranslation('applications');
  const form = useValidatedForm(applicantSchema, toApplicantValues(application));
  const save = useUpdateApplication({ successMessage: t('saved'), onSuccess: onSaved });
  return (
    <FormScreen
      title={t('editDetails')}
      form={form}
      write={save}
      toVariables={(values) => ({ id: application.id, ...values })}
      submitLabel={t('actions.save')}
    >
      <ApplicantFields />
    </FormScreen>
  );
}

export function ApplicationFormScreen({ route, navigation }) {
  const { t } = useTranslation('applications');
  const query = useApplicationQuery(route.params.id);
  return (
    <FormLoader title={t('editDetails')} queries={[query]}>
      {(application) => (
        <ApplicationForm application={application} onSaved={() => navigation.goBack()} />
      )}
    </FormLoader>
  );
}
