import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ListRow, Row, spacing, Text } from '../../../design-system';
import { describeExpiry } from '../../prices';
import { TONES_BY_AUTHORISATION_STATUS } from '../authorisations';
import { useRowIcon } from '../useRowIcon';
import { RenewButton } from './RenewButton';

/** An authorised line at the top of its card. Without `onOpenMenu` it is read-only. */
export function LineHeading({ authorisation, onRenew, onOpenMenu }) {
  const { t } = useTranslation('dealer-products');
  const { productLineName, region, status } = authorisation;
  const tone = TONES_BY_AUTHORISATION_STATUS[status];
  const icon = useRowIcon(status === 'expired' ? 'shield-off-outline' : 'shield-check-outline');
  const actions = onOpenMenu && (
    <Row gap="none" style={styles.actions}>
      {status !== 'valid' && <RenewButton name={productLineName} onPress={onRenew} />}
      <IconButton
        icon="dots-horizontal"
        label={t('lineActions', authorisation)}
        onPress={onOpenMenu}
        isPlain
      />
    </Row>
  );

  return (
    <ListRow
      icon={icon}
      tone={status === 'expired' ? 'neutral' : 'primary'}
      title={productLineName}
      action={actions}
    >
      <Text variant="caption" tone="secondary">
        {`${region} · `}
        <Text variant="caption" tone={tone ?? 'secondary'}>
          {describeExpiry(authorisation)}
        </Text>
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -spacing.lg },
});
