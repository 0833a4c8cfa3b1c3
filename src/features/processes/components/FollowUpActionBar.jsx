import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, ConfirmSheet, useSheet } from '../../../design-system';
import { Route } from '../../../routes';
import { useProcessAction } from '../hooks';

/** What anyone but the current reviewer can do: withdraw, send again, or go to the next review. */
export function FollowUpActionBar({ process, onReopen }) {
  const { t } = useTranslation('processes');
  const navigation = useNavigation();
  const withdrawSheet = useSheet();
  const withdraw = useProcessAction();
  const isAllowed = (action) => process.allowedActions.includes(action);
  const hasOwnAction = process.allowedActions.length > 0;

  return (
    <>
      <ActionBar>
        {isAllowed('withdraw') && (
          <Button
            label={t('withdraw')}
            variant="danger"
            write={withdraw}
            onPress={withdrawSheet.open}
            grow
          />
        )}
        {isAllowed('reopen') && onReopen ? (
          <Button label={t('reopen')} icon="pencil-outline" onPress={onReopen} grow />
        ) : null}
        {!hasOwnAction && process.nextPendingId ? (
          <Button
            label={t('nextReview')}
            icon="arrow-right"
            variant="tonal"
            onPress={() => navigation.replace(Route.ProcessDetail, { id: process.nextPendingId })}
            grow
          />
        ) : null}
      </ActionBar>
      <ConfirmSheet
        sheet={withdrawSheet}
        title={t('withdrawTitle')}
        message={t('withdrawMessage')}
        confirmLabel={t('withdraw')}
        cancelLabel={t('keepRequest')}
        write={withdraw}
        variables={{ id: process.id, action: 'withdraw' }}
        isDestructive
      />
    </>
  );
}
