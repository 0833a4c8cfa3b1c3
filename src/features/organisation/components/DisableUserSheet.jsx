import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { OwnerField } from '../../../components/OwnerPicker';
import { FormSheet, QueryContent, Text } from '../../../design-system';
import { createChoiceRule } from '../../../utils';
import { listHeldKinds, useTransferableKinds } from '../holdings';
import { useDisableUser } from '../hooks';
import { Holdings } from './Holdings';

function Handover({ userId, holdings, kinds, isOptional }) {
  const { t } = useTranslation('organisation');
  const ownerId = useWatch({ name: 'ownerId' });
  if (listHeldKinds(holdings).length === 0) {
    return null;
  }
  return (
    <>
      <Holdings holdings={holdings} />
      {kinds.length > 0 && (
        <OwnerField
          label={t(`handover.transfer.${kinds.length > 1 ? 'both' : kinds[0]}`)}
          hint={isOptional && !ownerId ? t('handover.withoutOwner') : undefined}
          currentOwnerId={userId}
          isOptional={isOptional}
        />
      )}
      {holdings.pendingReviews.count > 0 && (
        <Text variant="caption" tone="secondary">
          {t('handover.reviewsMove')}
        </Text>
      )}
    </>
  );
}

/** Disables `user` and offers to transfer what they hold. Of a disabled user, it only transfers. */
export function DisableUserSheet({ sheet, user, holdingsQuery }) {
  const { t } = useTranslation('organisation');
  const { id, name } = user;
  const isActive = user.status === 'active';
  const mode = isActive ? 'disabling' : 'handover';
  const kinds = useTransferableKinds(holdingsQuery.data);
  const disable = useDisableUser({ successMessage: t(`${mode}.done`, { name }) });
  return (
    <FormSheet
      sheet={sheet}
      title={t(`${mode}.title`, { name })}
      message={t(`${mode}.message`)}
      schema={yup.object({ ownerId: createChoiceRule({ isOptional: isActive }) })}
      defaultValues={{ ownerId: null }}
      write={disable}
      toVariables={({ ownerId }) => ({ id, ownerId, reason: t('handover.reason', { name }) })}
      submitLabel={t(`${mode}.submit`)}
      isDestructive={isActive}
    >
      <QueryContent query={holdingsQuery}>
        {(holdings) => (
          <Handover userId={id} holdings={holdings} kinds={kinds} isOptional={isActive} />
        )}
      </QueryContent>
    </FormSheet>
  );
}
