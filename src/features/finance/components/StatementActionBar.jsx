import { useTranslation } from 'react-i18next';
import { ActionBar, Button, ReasonSheet, Text, useSheet } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useConfirmStatement, useDisputeStatement, useReplyToDispute } from '../hooks';

/** The dealer's Confirm and Dispute, or finance's Reply. */
export function StatementActionBar({ statement }) {
  const { t } = useTranslation('finance');
  const { id, dealerId, allowedActions } = statement;
  const linkTo = useRouteLink();
  const openAdjustment = linkTo(Route.AdjustmentForm, { dealerId });
  const disputeSheet = useSheet();
  const replySheet = useSheet();
  const confirm = useConfirmStatement({ successMessage: t('statement.confirmed') });
  const dispute = useDisputeStatement({ successMessage: t('statement.disputed') });
  const reply = useReplyToDispute({ successMessage: t('statement.replied') });
  const canConfirm = allowedActions.includes('confirm');
  const canReply = allowedActions.includes('reply');
  const confirmNotice = (
    <Text variant="caption" tone="secondary" align="center">
      {t('statement.confirmIsFinal')}
    </Text>
  );

  return (
    <>
      <ActionBar summary={canConfirm && confirmNotice}>
        {allowedActions.includes('dispute') && (
          <Button
            label={t('statement.dispute')}
            variant="neutral"
            write={dispute}
            onPress={disputeSheet.open}
            grow={2}
          />
        )}
        {canConfirm && (
          <Button
            label={t('actions.confirm')}
            icon="check"
            write={confirm}
            onPress={() => confirm.send({ id })}
            grow={3}
          />
        )}
        {canReply && openAdjustment && (
          <Button label={t('adjust')} variant="neutral" onPress={openAdjustment} grow />
        )}
        {canReply && (
          <Button label={t('statement.reply')} write={reply} onPress={replySheet.open} grow />
        )}
      </ActionBar>
      <ReasonSheet
        sheet={disputeSheet}
        title={t('statement.disputeTitle')}
        message={t('statement.disputeMessage')}
        placeholder={t('statement.disputeHint')}
        submitLabel={t('statement.disputeSubmit')}
        write={dispute}
        toVariables={({ reason }) => ({ id, reason })}
      />
      <ReasonSheet
        sheet={replySheet}
        name="comment"
        title={t('statement.replyTitle')}
        message={t('statement.replyMessage')}
        label={t('statement.replyLabel')}
        submitLabel={t('statement.replySubmit')}
        write={reply}
        toVariables={({ comment }) => ({ id, comment })}
      />
    </>
  );
}
