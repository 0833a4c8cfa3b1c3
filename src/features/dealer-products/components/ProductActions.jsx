import { useTranslation } from 'react-i18next';
import { ActionBar, Button, ReasonSheet } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useExcludeProduct, useRestoreProduct } from '../hooks';

/** The product screen's bottom bar, and the sheet that its header's Exclude opens. */
export function ProductActions({ product, exclusionSheet }) {
  const { t } = useTranslation('dealer-products');
  const linkTo = useRouteLink();
  const exclude = useExcludeProduct({ successMessage: t('exclusion.done') });
  const restore = useRestoreProduct({ successMessage: t('exclusion.restored') });
  const ids = { dealerId: product.dealerId, productId: product.id };
  const canRequestPrice = product.allowedActions.includes('requestPrice');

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
          <Button label={t('detail.apply')} onPress={linkTo(Route.PriceForm, ids)} grow />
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
