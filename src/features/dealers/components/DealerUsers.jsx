import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { joinParts } from '../../../utils';
import { PersonRow } from './PersonRow';

export function DealerUsers({ users }) {
  const { t } = useTranslation('dealers');
  const linkTo = useRouteLink();
  const hiddenCount = users.total - users.items.length;
  return users.total === 0 ? null : (
    <Section title={joinParts(t('users.title'), users.total)}>
      <Card isDivided>
        {users.items.map((user) => (
          <PersonRow
            key={user.id}
            name={user.name}
            mobile={user.mobile}
            detail={user.status === 'disabled' && t('users.disabled')}
            onPress={linkTo(Route.UserDetail, { id: user.id })}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow title={t('users.more', { count: hiddenCount })} titleTone="secondary" />
        )}
      </Card>
    </Section>
  );
}
