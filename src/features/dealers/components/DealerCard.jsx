import { useTranslation } from 'react-i18next';
import { Badge, Meter, RecordCard, Row, Stack, Text } from '../../../design-system';
import {
  compareMoney,
  formatMoney,
  formatWholeMoney,
  isPositiveMoney,
  joinParts,
} from '../../../utils';
import { describeExpiries, describeLastOrder } from '../dealerContent';

// A remainder of a few fen would otherwise read as ¥0 overdue.
const formatOverdue = (amount) =>
  compareMoney(amount, '100') < 0 ? formatMoney(amount) : formatWholeMoney(amount);

function listAttentionBadges(dealer, t) {
  return [
    dealer.isSuspended && { label: t('filters.suspended'), tone: 'neutral' },
    isPositiveMoney(dealer.overdue) && {
      label: t('attention.overdue', { amount: formatOverdue(dealer.overdue) }),
      tone: 'error',
    },
    dealer.isOverLimit && { label: t('attention.overLimit'), tone: 'error' },
    dealer.expiryDates.length > 0 && { label: describeExpiries(dealer, t), tone: 'warning' },
    dealer.hasTermsInReview && { label: t('attention.termsInReview'), tone: 'info' },
    dealer.isInactive && !dealer.isSuspended && { label: t('filters.inactive'), tone: 'neutral' },
  ].filter(Boolean);
}

function chooseMeterTone({ isOverLimit, isNearLimit }) {
  if (isOverLimit) {
    return 'error';
  }
  return isNearLimit ? 'warning' : 'primary';
}

function CreditUsage({ dealer }) {
  const { t } = useTranslation('dealers');
  const hasLimit = dealer.usedPercent !== null;
  return (
    <Stack gap="sm">
      <Meter
        segments={[{ value: dealer.outstanding, tone: chooseMeterTone(dealer) }]}
        total={dealer.creditLimit}
      />
      <Row justify="space-between" rowGap="xxs" wrap>
        <Text variant="bodySmall" tone="secondary">
          <Text variant="label">{formatWholeMoney(dealer.outstanding)}</Text>
          {hasLimit && ` ${t('credit.ofLimit', { limit: formatWholeMoney(dealer.creditLimit) })}`}
        </Text>
        <Text variant="caption" tone="secondary">
          {hasLimit ? t('credit.used', { percent: dealer.usedPercent }) : t('credit.noLimit')}
        </Text>
      </Row>
    </Stack>
  );
}

export function DealerCard({ dealer, showsOwner, onPress }) {
  const { t } = useTranslation('dealers');
  const badges = listAttentionBadges(dealer, t);
  return (
    <RecordCard
      avatarName={dealer.name}
      tone={dealer.isSuspended ? 'neutral' : undefined}
      title={dealer.name}
      subtitle={joinParts(
        dealer.region,
        showsOwner && dealer.ownerName,
        describeLastOrder(dealer, t),
      )}
      onPress={onPress}
    >
      <CreditUsage dealer={dealer} />
      {badges.length > 0 && (
        <Row rowGap="xs" wrap>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </RecordCard>
  );
}
