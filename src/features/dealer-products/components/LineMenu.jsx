import { useTranslation } from 'react-i18next';
import { MenuSheet, ReasonSheet, useSheet } from '../../../design-system';
import { useRevokeLine } from '../hooks';

/** The actions on the authorisation in `sheet.value`. */
export function LineMenu({ sheet, onRenew }) {
  const { t } = useTranslation('dealer-products');
  const revokeSheet = useSheet();
  const revoke = useRevokeLine({ successMessage: t('revocation.done') });
  const actions = [
    { label: t('renewal.action'), icon: 'autorenew', onPress: () => onRenew(sheet.value) },
    {
      label: t('revocation.action'),
      icon: 'shield-off-outline',
      isDestructive: true,
      onPress: () => revokeSheet.open(sheet.value),
    },
  ];
  return (
    <>
      <MenuSheet sheet={sheet} title={sheet.value?.productLineName} actions={actions} />
      <ReasonSheet
        sheet={revokeSheet}
        title={t('revocation.title', { productLineName: revokeSheet.value?.productLineName })}
        message={t('revocation.message')}
        submitLabel={t('revocation.action')}
        write={revoke}
        toVariables={({ reason }) => ({ id: revokeSheet.value.id, reason })}
        isDestructive
      />
    </>
  );
}
