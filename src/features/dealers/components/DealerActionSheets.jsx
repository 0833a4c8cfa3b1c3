import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { OwnerField } from '../../../components/OwnerPicker';
import { FormSheet, MultilineField, ReasonSheet } from '../../../design-system';
import { createChoiceRule, createReasonRule, createTextRule } from '../../../utils';
import { useAddNote, useResumeDealer, useSuspendDealer, useTransferDealer } from '../hooks';

const noteSchema = yup.object({ text: createTextRule({ max: 1000 }) });
const transferSchema = yup.object({ ownerId: createChoiceRule(), reason: createReasonRule() });

/** The forms behind the `sheets` of useDealerActions. */
export function DealerActionSheets({ dealer, sheets }) {
  const { t } = useTranslation('dealers');
  const addNote = useAddNote({ successMessage: t('note.added') });
  const suspend = useSuspendDealer({ successMessage: t('suspension.suspended') });
  const resume = useResumeDealer({ successMessage: t('suspension.resumed') });
  const transfer = useTransferDealer({
    successMessage: ({ ownerName }) => t('transfer.done', { name: ownerName }),
  });
  const toVariables = (values) => ({ id: dealer.id, ...values });

  return (
    <>
      <FormSheet
        sheet={sheets.note}
        title={t('dealerActions.addNote')}
        schema={noteSchema}
        defaultValues={{ text: '' }}
        write={addNote}
        toVariables={toVariables}
      >
        <MultilineField
          name="text"
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          hint={t('note.hint')}
        />
      </FormSheet>
      <ReasonSheet
        sheet={sheets.suspend}
        title={t('dealerActions.suspend')}
        message={t('suspension.suspendMessage', { name: dealer.name })}
        submitLabel={t('suspension.suspend')}
        write={suspend}
        toVariables={toVariables}
        isDestructive
      />
      <ReasonSheet
        sheet={sheets.resume}
        title={t('dealerActions.resume')}
        message={t('suspension.resumeMessage', { name: dealer.name })}
        submitLabel={t('suspension.resume')}
        write={resume}
        toVariables={toVariables}
      />
      <FormSheet
        sheet={sheets.transfer}
        title={t('dealerActions.transfer')}
        message={t('transfer.message', { name: dealer.ownerName })}
        submitLabel={t('transfer.submit')}
        schema={transferSchema}
        defaultValues={{ ownerId: null, reason: '' }}
        write={transfer}
        toVariables={toVariables}
      >
        <OwnerField label={t('transfer.newOwner')} currentOwnerId={dealer.ownerId} />
        <MultilineField name="reason" label={t('form.reason')} />
      </FormSheet>
    </>
  );
}
