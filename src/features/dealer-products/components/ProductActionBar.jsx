import { useTranslation } from 'react-i18next';
import { ActionBar, Button, MenuSheet, ReasonSheet, useSheet } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useExcludeProduct, useRestoreProduct } from '../hooks';
import { RenewalSheet } from './RenewalSheet';

/** The product screen's bottom bar, and the menu that its header opens. */
export function ProductActionBar({ product, menuSheet }) {
  const { t } = useTranslation('dealer-products');
  const linkTo = useRouteLink();
  const exclusionSheet = useSheet();
  const renewalSheet = useSheet();
  const exclude = useExcludeProduct({ successMessage: t('exclusion.done') });
  const restore = useRestoreProduct({ successMessage: t('exclusion.restored') });
  const ids = { dealerId: product.dealerId, productId: product.id };
  const canRequestPrice = product.allowedActions.includes('requestPrice');
  const menuActions = [
    product.allowedActions.includes('renew') && {
      label: t('renewal.title'),
      description: product.authorisation.productLineName,
      icon: 'autorenew',
      onPress: () => renewalSheet.open([product.authorisation]),
    },
    product.allowedActions.includes('exclude') && {
      label: t('exclusion.action'),
      icon: 'cancel',
      isDestructive: true,
      onPress: exclusionSheet.open,
    },
  ];

  return (
    <>
      <ActionBar>
        {canRequestPrice && (
          <Button
            label={t('priceSources.special')}
            variant="tonal"
            onPress={linkTo(Route.PriceForm, { ...ids, kind: 'special' })}
            grow
          />
        )}
        {canRequestPrice && (
          <Button label={t('detail.apply')} onPress={linkTo(Route.PriceForm, ids)} grow={1.15} />
        )}
        {product.allowedActions.includes('restore') && (
          <Button
            label={t('exclusion.restore')}
            icon="restore"
            write={restore}
            onPress={() => restore.send(ids)}
            grow
          />
        )}
      </ActionBar>
      <MenuSheet sheet={menuSheet} title={product.name} actions={menuActions} />
      <RenewalSheet sheet={renewalSheet} />
      <ReasonSheet
        sheet={exclusionSheet}
        title={t('exclusion.title', { name: product.name })}
        message={t('exclusion.message')}
        submitLabel={t('exclusion.action')}
        write={exclude}
        toVariables={({ reason }) => ({ ...ids, reason })}
        isOptional
        isDestructive
      />
    </>
  );
}
