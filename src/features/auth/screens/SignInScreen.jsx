import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackHandler, KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Link, Row, spacing, Stack, Text } from '../../../design-system';
import { useHardwareBack, useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { useSessionStore } from '../../../stores/session';
import { BrandHeader } from '../components/BrandHeader';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { SignInForm } from '../components/SignInForm';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const expiredUser = useSessionStore((state) => state.user);
  const linkTo = useRouteLink();
  const openApplication = linkTo(Route.AccountApplication);
  // Otherwise the back button would reach the expired session's hidden screens.
  useHardwareBack(isFocused && Boolean(expiredUser), BackHandler.exitApp);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <BrandHeader />
        <Stack gap="xl" style={styles.body}>
          <Card style={styles.card}>
            <SignInForm expiredUser={expiredUser} />
          </Card>
          {openApplication && (
            <Row gap="xs" justify="center" wrap>
              <Text tone="secondary">{t('newHere')}</Text>
              <Link label={t('applyForAccount')} onPress={openApplication} hasChevron={false} />
            </Row>
          )}
        </Stack>
        <LanguageSwitch />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  body: { flexGrow: 1, marginTop: -spacing.xxl, padding: spacing.lg + spacing.xs, paddingTop: 0 },
  card: { padding: spacing.xl },
});
