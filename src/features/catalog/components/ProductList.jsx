import { useTranslation } from 'react-i18next';
import { PagedList, RecordCard } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatMoney, joinParts } from '../../../utils';
import { useProductList } from '../hooks';
import { useCatalogFilters } from '../useCatalogFilters';

export function ProductList() {
  const { t } = useTranslation('catalog');
  const linkTo = useRouteLink();
  const { params, listProps } = useCatalogFilters(t('searchHint'));
  const query = useProductList(params);
  return (
    <PagedList
      query={query}
      {...listProps}
      create={{ label: t('addProduct'), onPress: linkTo(Route.ProductForm) }}
      empty={{ icon: 'cube-outline', message: t('emptyHint') }}
      renderItem={(product) => (
        <RecordCard
          icon="cube-outline"
          tone={product.isArchived ? 'neutral' : 'info'}
          title={product.name}
          subtitle={joinParts(product.code, product.productLineName)}
          detail={t('listPricePerUnit', { unit: product.unit })}
          detailTone="secondary"
          amount={formatMoney(product.listPrice)}
          onPress={linkTo(Route.ProductForm, { id: product.id })}
        />
      )}
    />
  );
}
