import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import {
  Button,
  Callout,
  Card,
  createSubmitHandler,
  FormScreen,
  IntegerField,
  TextField,
  useValidatedForm,
} from '../../../design-system';
import {
  createChoiceRule,
  createIntegerRule,
  createNoteRule,
  createTextRule,
} from '../../../utils';
import { useSaveRegistration } from '../hooks';
import { CustomerProductFields, PredecessorField } from './RegistrationSubjectFields';
import { ReviewerFields } from './RequestFields';

const projectSchema = yup.object({
  projectName: createTextRule(),
  qtyPerYear: createIntegerRule(),
  comment: createNoteRule(),
});
const productSchema = projectSchema.shape({
  customerId: createChoiceRule(),
  productId: createChoiceRule(),
});
const predecessorSchema = projectSchema.shape({ predecessorId: createChoiceRule() });

/**
 * @param {object} props
 * @param {object} props.source the picker source from useRegistrationSubjectSource
 * @param {object} [props.registration] the draft or rejected registration to edit
 * @param {object} [props.predecessor] the approved registration to start a secondary one from
 * @param {{id: string, name: string}} [props.customer]
 */
export function RegistrationForm({
  title,
  kind,
  source,
  registration,
  predecessor,
  customer,
  onSaved,
}) {
  const { t } = useTranslation('customers');
  const picksPredecessor = kind === 'secondary' && !registration;
  const template = registration ?? predecessor;
  const [unit, setUnit] = useState(template?.unit);
  const form = useValidatedForm(picksPredecessor ? predecessorSchema : productSchema, {
    predecessorId: predecessor?.id ?? null,
    customerId: customer?.id ?? null,
    productId: template?.productId ?? null,
    projectName: template?.projectName ?? '',
    qtyPerYear: String(registration?.qtyPerYear ?? ''),
    comment: '',
  });
  const save = useSaveRegistration({ onSuccess: onSaved });

  const toVariables = ({ customerId, productId, projectName, qtyPerYear, comment }) => ({
    id: registration?.id,
    kind,
    customerId,
    productId,
    projectName,
    qtyPerYear,
    comment,
  });
  const saveDraft = createSubmitHandler({
    form,
    write: save,
    toVariables: (values) => ({ ...toVariables(values), isDraft: true }),
  });
  const subjectProps = { source, onProductSelect: (product) => setUnit(product.unit) };

  return (
    <FormScreen
      title={title}
      form={form}
      write={save}
      toVariables={toVariables}
      submitLabel={t('actions.submitForReview')}
      secondaryAction={
        <Button
          label={t('saveDraft')}
          variant="neutral"
          write={save}
          onPress={saveDraft}
          grow={1.3}
        />
      }
    >
      {registration?.rejectionComment ? (
        <Callout
          tone="error"
          title={t('reviewerComment')}
          message={registration.rejectionComment}
        />
      ) : null}
      <Card gap="lg">
        {picksPredecessor ? (
          <PredecessorField initialPredecessor={predecessor} {...subjectProps} />
        ) : (
          <CustomerProductFields
            customer={customer}
            registration={registration}
            {...subjectProps}
          />
        )}
        <TextField
          name="projectName"
          label={t('projectName')}
          hint={t(`projectNameHints.${kind}`)}
        />
        <IntegerField name="qtyPerYear" label={t('qtyPerYear')} suffix={unit} />
      </Card>
      <ReviewerFields />
    </FormScreen>
  );
}
