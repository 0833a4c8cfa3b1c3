import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { FormSheet, MultilineField, RecordField } from '../../../design-system';
import { createChoiceRule, createReasonRule } from '../../../utils';
import { createTransferTargetSource, useProcessAction } from '../hooks';

const schema = yup.object({ reviewerId: createChoiceRule(), comment: createReasonRule() });
const describeReviewer = ({ name }) => ({ title: name, avatarName: name });

export function TransferSheet({ sheet, processId }) {
  const { t } = useTranslation('processes');
  const transfer = useProcessAction();
  return (
    <FormSheet
      sheet={sheet}
      title={t('transferTitle')}
      message={t('transferMessage')}
      schema={schema}
      defaultValues={{ reviewerId: null, comment: '' }}
      write={transfer}
      toVariables={(values) => ({ id: processId, action: 'transfer', ...values })}
      submitLabel={t('transfer')}
    >
      <RecordField
        name="reviewerId"
        label={t('newReviewer')}
        source={createTransferTargetSource(processId)}
        describeRecord={describeReviewer}
        empty={{ icon: 'account-off-outline', message: t('noOtherReviewer') }}
      />
      <MultilineField name="comment" label={t('comment')} />
    </FormSheet>
  );
}
