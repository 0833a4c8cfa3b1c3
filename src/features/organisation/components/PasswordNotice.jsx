import { useTranslation } from 'react-i18next';
import { Callout } from '../../../design-system';

export function PasswordNotice({ user }) {
  const { t } = useTranslation('organisation');
  if (!user.passwordExpiresAt || user.status !== 'active') {
    return null;
  }
  return new Date(user.passwordExpiresAt) > new Date() ? (
    <Callout
      icon="lock-clock"
      message={t('users.passwordTemporary', { day: user.passwordExpiresAt })}
    />
  ) : (
    <Callout tone="warning" message={t('users.passwordExpired')} />
  );
}
