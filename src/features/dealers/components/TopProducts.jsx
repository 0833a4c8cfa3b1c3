import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatWholeMoney, groupDigits, joinParts } from '../../../utils';

export function TopProducts({ dealerId, products, onSeeAll }) {
  const { t } = useTranslation('dealers');
  const linkTo = useRouteLink();
  return products.length === 0 ? null : (
    <Section
      title={t('sales.topProducts')}
      action={{ label: t('actions.seeAll'), onPress: onSeeAll }}
    >
      <Card isDivided>
        {products.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={joinParts(product.code, `${groupDigits(product.qty)} ${product.unit}`)}
            amount={formatWholeMoney(product.amount)}
            onPress={linkTo(Route.DealerProductDetail, { dealerId, productId: product.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
