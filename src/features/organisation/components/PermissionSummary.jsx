import { useTranslation } from 'react-i18next';
import { Callout, Card, ListRow, Section } from '../../../design-system';
import { joinParts } from '../../../utils';
import { getModuleKey, ICONS_BY_MODULE } from '../grants';

function PermissionRows({ permissions }) {
  const { t } = useTranslation('organisation');
  const describeModule = (moduleKey) =>
    joinParts(
      ...permissions
        .filter((permission) => getModuleKey(permission) === moduleKey)
        .map((permission) => t(`permissions.${permission}`)),
    );
  return (
    <Card isDivided>
      {Object.entries(ICONS_BY_MODULE)
        .filter(([moduleKey]) => describeModule(moduleKey))
        .map(([moduleKey, icon]) => (
          <ListRow
            key={moduleKey}
            icon={icon}
            title={t(`modules.${moduleKey}`)}
            subtitle={describeModule(moduleKey)}
          />
        ))}
    </Card>
  );
}

/** What the user's roles add up to on their side. */
export function PermissionSummary({ user }) {
  const { t } = useTranslation('organisation');
  const hasPermissions = user.permissions.length > 0;
  return (
    <Section title={t('roles.permissions')}>
      {user.isAdministrator && (
        <Callout
          tone="primary"
          icon="shield-crown-outline"
          title={t('users.administrator')}
          message={t('users.administratorHint')}
        />
      )}
      {hasPermissions && !user.isAdministrator && <PermissionRows permissions={user.permissions} />}
      {!hasPermissions && <Callout tone="warning" message={t('users.noPermissions')} />}
    </Section>
  );
}
