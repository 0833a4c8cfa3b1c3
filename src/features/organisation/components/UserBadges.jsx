import { useTranslation } from 'react-i18next';
import { Badge } from '../../../design-system';

const TONES_BY_SIDE = { sales: 'primary', dealer: 'info', admin: 'warning' };

export const getAvatarTone = (user) =>
  user.status === 'active' ? TONES_BY_SIDE[user.side] : 'neutral';

export function SideBadge({ user }) {
  const { t } = useTranslation();
  return <Badge label={t(`sides.${user.side}`)} tone={TONES_BY_SIDE[user.side]} />;
}

export function StatusBadge({ user }) {
  const { t } = useTranslation('organisation');
  const tone = user.status === 'active' ? 'success' : 'error';
  return <Badge label={t(`users.${user.status}`)} tone={tone} />;
}
