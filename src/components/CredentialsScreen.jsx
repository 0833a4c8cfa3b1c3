import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import {
  ActionBar,
  Button,
  Callout,
  Card,
  Divider,
  EmptyState,
  Screen,
  ScrollBody,
  Stack,
  Text,
} from '../design-system';
import { showErrorToast } from '../utils';

function Credential({ label, value }) {
  return (
    <Stack gap="xxs">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="amountLarge" selectable>
        {value}
      </Text>
    </Stack>
  );
}

/**
 * Shows a `user`'s account and `temporaryPassword`. A screen renders it in place of itself, so that
 * the password never enters the navigation state or the stored cache.
 */
export function CredentialsScreen({ user, onDone }) {
  const { t } = useTranslation();
  const { account, temporaryPassword: password, passwordExpiresAt: day } = user;

  function shareCredentials() {
    Share.share({ message: t('credentials.shareText', { account, password, day }) }).catch(() =>
      showErrorToast(t('credentials.shareFailed')),
    );
  }

  const footer = (
    <ActionBar>
      <Button label={t('actions.done')} variant="neutral" onPress={onDone} grow />
      {password ? (
        <Button
          label={t('credentials.share')}
          icon="share-variant-outline"
          onPress={shareCredentials}
          grow={2}
        />
      ) : null}
    </ActionBar>
  );

  return (
    <Screen title={t('credentials.title')} footer={footer}>
      <ScrollBody>
        <EmptyState
          icon="account-check-outline"
          tone="success"
          title={t('credentials.heading', { name: user.name })}
          message={t('credentials.message')}
          isCompact
        />
        <Card>
          <Credential label={t('credentials.account')} value={account} />
          {password ? (
            <>
              <Divider bold />
              <Credential label={t('credentials.password')} value={password} />
            </>
          ) : null}
        </Card>
        <Callout
          tone="warning"
          title={t(password ? 'credentials.shownOnce' : 'credentials.withheld')}
          message={t(password ? 'credentials.shownOnceHint' : 'credentials.withheldHint', { day })}
        />
      </ScrollBody>
    </Screen>
  );
}
