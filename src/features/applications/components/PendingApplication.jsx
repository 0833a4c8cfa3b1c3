import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { createRolesRule, RolesField } from '../../../components/RolePicker';
import {
  ActionBar,
  Button,
  Callout,
  Card,
  createSubmitHandler,
  Detail,
  ErrorHint,
  ReasonSheet,
  Section,
  useSheet,
  useValidatedForm,
} from '../../../design-system';
import { createChoiceRule } from '../../../utils';
import { useApproveApplication, useRejectApplication } from '../hooks';
import { ApplicantCard } from './ApplicantCard';
import { ApplicantDealerField } from './ApplicantDealerField';

const createApprovalSchema = (side) =>
  yup.object({
    roleIds: createRolesRule(),
    dealerId: createChoiceRule({ isOptional: side !== 'dealer' }),
  });

/** The body of a pending application: the applicant, the access to give them, and the decision. */
export function PendingApplication({ query, onApprove }) {
  const { t } = useTranslation('applications');
  const { id, side, name, isAccountTaken } = query.data;
  const form = useValidatedForm(createApprovalSchema(side), { roleIds: [], dealerId: null });
  const rejectSheet = useSheet();
  const approve = useApproveApplication({ onSuccess: onApprove });
  const reject = useRejectApplication({ successMessage: t('rejected') });
  const toVariables = (values) => ({ id, ...values });

  const renderFooter = () => (
    <ActionBar summary={<ErrorHint />}>
      <Button label={t('reject')} variant="danger" write={reject} onPress={rejectSheet.open} grow />
      <Button
        label={t('approve')}
        icon="check"
        write={approve}
        isDisabled={isAccountTaken}
        onPress={createSubmitHandler({ form, write: approve, toVariables })}
        grow={2}
      />
    </ActionBar>
  );

  return (
    <FormProvider {...form}>
      <Detail query={query} footer={renderFooter}>
        {(application) => (
          <>
            <ApplicantCard record={application} />
            {isAccountTaken ? (
              <Callout tone="warning" title={t('accountTaken')} message={t('accountTakenHint')} />
            ) : (
              <Section title={t('access')}>
                <Card gap="lg">
                  {side === 'dealer' && <ApplicantDealerField application={application} />}
                  <RolesField side={side} />
                </Card>
                <Callout icon="phone-check-outline" message={t('verifyHint')} />
              </Section>
            )}
          </>
        )}
      </Detail>
      <ReasonSheet
        sheet={rejectSheet}
        title={t('rejectTitle', { name })}
        message={t('rejectMessage')}
        submitLabel={t('reject')}
        write={reject}
        toVariables={toVariables}
        isDestructive
      />
    </FormProvider>
  );
}
