import { useTranslation } from 'react-i18next';
import { Screen } from '../../../design-system';
import { PriceList } from '../components/PriceList';

export function PriceListScreen() {
  const { t } = useTranslation('prices');
  return (
    <Screen title={t('title')}>
      <PriceList />
    </Screen>
  );
}
