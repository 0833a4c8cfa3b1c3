import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api';
import { Button } from '../../../design-system';

export function RenewButton({ name, onPress }) {
  const { t } = useTranslation('dealer-products');
  return (
    <Button
      label={t('renewal.action')}
      accessibilityLabel={t('renewal.actionFor', { name })}
      variant="tonal"
      isDisabled={!useIsOnline()}
      onPress={onPress}
      isSmall
    />
  );
}
