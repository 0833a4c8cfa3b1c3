import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  MenuSheet,
  ReasonSheet,
  useSheet,
} from '../../../design-system';
import { useProcessAction } from '../hooks';
import { TransferSheet } from './TransferSheet';

/** Reject and Approve, and the sheets behind them. `onOpenApprovalForm` replaces plain approval. */
export function ReviewerActionBar({ process, menuSheet, onOpenApprovalForm }) {
  const { t } = useTranslation('processes');
  const rejectSheet = useSheet();
  const commentSheet = useSheet();
  const transferSheet = useSheet();
  const overLimitSheet = useSheet();
  const approval = { id: process.id, action: 'approve' };

  function confirmExcess({ code, params }, variables) {
    if (code === 'overLimitNotAccepted') {
      commentSheet.close();
      overLimitSheet.open({ excess: params.excess, variables });
    }
    return code === 'overLimitNotAccepted';
  }
  const approve = useProcessAction({ onError: confirmExcess });
  const reject = useProcessAction();

  return (
    <>
      <ActionBar>
        <Button
          label={t('reject')}
          variant="danger"
          write={reject}
          onPress={rejectSheet.open}
          grow
        />
        <Button
          label={t('approve')}
          icon="check"
          write={approve}
          onPress={onOpenApprovalForm ?? (() => approve.send(approval))}
          grow={2}
        />
      </ActionBar>
      <MenuSheet
        sheet={menuSheet}
        actions={[
          {
            label: t('approveWithComment'),
            icon: 'comment-check-outline',
            onPress: commentSheet.open,
          },
          {
            label: t('transfer'),
            description: t('transferHint'),
            icon: 'account-arrow-right-outline',
            onPress: transferSheet.open,
          },
        ]}
      />
      <ReasonSheet
        sheet={rejectSheet}
        name="comment"
        title={t('rejectTitle')}
        message={process.initiatorName && t('rejectMessage', { name: process.initiatorName })}
        label={t('comment')}
        submitLabel={t('reject')}
        write={reject}
        toVariables={({ comment }) => ({ id: process.id, action: 'reject', comment })}
        isDestructive
      />
      <ReasonSheet
        sheet={commentSheet}
        name="comment"
        title={t('approveWithComment')}
        label={t('comment')}
        submitLabel={t('approve')}
        write={approve}
        toVariables={({ comment }) => ({ ...approval, comment })}
      />
      <ConfirmSheet
        sheet={overLimitSheet}
        title={t('overLimitTitle')}
        message={t('errors.overLimitNotAccepted', { excess: overLimitSheet.value?.excess })}
        confirmLabel={t('approveOverLimit')}
        write={approve}
        variables={{ ...overLimitSheet.value?.variables, acceptOverLimit: true }}
      />
      <TransferSheet sheet={transferSheet} processId={process.id} />
    </>
  );
}
