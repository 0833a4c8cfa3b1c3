import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Tabs } from '../../../design-system';
import { ProductLineList } from '../components/ProductLineList';
import { ProductList } from '../components/ProductList';

export function ProductListScreen() {
  const { t } = useTranslation('catalog');
  const [tab, setTab] = useState('products');
  const options = ['products', 'productLines'].map((value) => ({ value, label: t(value) }));
  return (
    <Screen title={t('products')}>
      <Tabs options={options} value={tab} onChange={setTab} />
      {tab === 'products' ? <ProductList /> : <ProductLineList />}
    </Screen>
  );
}
