import { useTranslation } from 'react-i18next';
import { ReviewerNotice } from '../../../components/ReviewerNotice';
import { ActionBar, Button, ReasonSheet, useSheet } from '../../../design-system';
import { useSaveCustomer } from '../hooks';
import { PROCESS_TYPES_BY_ACTION } from '../processTypes';

const VARIANTS_BY_ACTION = { apply: 'tonal', register: 'primary' };

/** Apply for customer and Register customer, while the customer's state allows them. */
export function CustomerActionBar({ customer }) {
  const { t } = useTranslation('customers');
  const sheet = useSheet();
  const save = useSaveCustomer();
  const actions = Object.keys(VARIANTS_BY_ACTION).filter((action) =>
    customer.allowedActions.includes(action),
  );
  const processType = PROCESS_TYPES_BY_ACTION[sheet.value ?? 'register'];

  return (
    <>
      <ActionBar>
        {actions.map((action) => (
          <Button
            key={action}
            label={t(`requests.${PROCESS_TYPES_BY_ACTION[action]}.label`)}
            variant={VARIANTS_BY_ACTION[action]}
            write={save}
            onPress={() => sheet.open(action)}
            grow
          />
        ))}
      </ActionBar>
      <ReasonSheet
        sheet={sheet}
        name="comment"
        title={t(`requests.${processType}.label`)}
        message={t(`requests.${processType}.description`)}
        label={t('noteForReviewer')}
        submitLabel={t('actions.submitForReview')}
        write={save}
        toVariables={({ comment }) => ({ id: customer.id, processType, comment })}
        isOptional
      >
        <ReviewerNotice />
      </ReasonSheet>
    </>
  );
}
