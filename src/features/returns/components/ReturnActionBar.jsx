import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import {
  ActionBar,
  Button,
  FormSheet,
  MultilineField,
  QuantityField,
  ReasonSheet,
  Text,
  useSheet,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { createIntegerRule, createReasonRule } from '../../../utils';
import { useCancelReturn, useReceiveReturn } from '../hooks';

function ReceiveSheet({ sheet, record, write }) {
  const { t } = useTranslation('returns');
  const schema = yup.object({
    receivedQty: createIntegerRule({ max: record.qty }),
    note: createReasonRule({ isOptional: true }),
  });
  return (
    <FormSheet
      sheet={sheet}
      title={t('receiveGoods')}
      message={t('receiveMessage', { amount: record.unitPrice })}
      schema={schema}
      defaultValues={{ receivedQty: String(record.qty), note: '' }}
      submitLabel={t('receiveAndCredit')}
      write={write}
      toVariables={(values) => ({ id: record.id, ...values })}
    >
      <QuantityField name="receivedQty" label={t('receivedQty')} max={record.qty}>
        <Text variant="label">{t('receivedQty')}</Text>
        <Text variant="caption" tone="secondary">
          {t('expectedQty', { qty: record.qty, unit: record.unit })}
        </Text>
      </QuantityField>
      <MultilineField name="note" label={t('note')} hint={t('noteHint')} isOptional />
    </FormSheet>
  );
}

export function ReturnActionBar({ record }) {
  const { t } = useTranslation('returns');
  const linkTo = useRouteLink();
  const cancelSheet = useSheet();
  const receiveSheet = useSheet();
  const cancel = useCancelReturn({ successMessage: t('returnCancelled') });
  const receive = useReceiveReturn({
    successMessage: ({ amount }) => t('dealerCredited', { amount }),
  });
  const buttonsByAction = {
    cancel: {
      label: t('cancelReturn'),
      variant: 'danger',
      write: cancel,
      onPress: cancelSheet.open,
    },
    receive: { label: t('receiveGoods'), write: receive, onPress: receiveSheet.open },
    review: { label: t('review'), onPress: linkTo(Route.ProcessDetail, { id: record.processId }) },
    reopen: {
      label: t('reopen'),
      onPress: linkTo(Route.ReturnForm, { sourceProcessId: record.processId }),
    },
  };

  return (
    <>
      <ActionBar>
        {Object.entries(buttonsByAction)
          .filter(([action]) => record.allowedActions.includes(action))
          .map(([action, button]) => (
            <Button key={action} {...button} grow />
          ))}
      </ActionBar>
      <ReceiveSheet sheet={receiveSheet} record={record} write={receive} />
      <ReasonSheet
        sheet={cancelSheet}
        title={t('cancelTitle')}
        message={t('cancelMessage')}
        submitLabel={t('cancelReturn')}
        write={cancel}
        toVariables={({ reason }) => ({ id: record.id, reason })}
        isDestructive
      />
    </>
  );
}
