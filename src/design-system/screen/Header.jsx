import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../basics/Layout';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';

function renderActions(actions) {
  return actions.map((action) => <IconButton key={action.label} {...action} />);
}

/**
 * `actions` are the props of IconButtons; entries that are falsy or lack `onPress` are left out.
 * `isLarge` is for a tab's root: no back button, the subtitle above, and room for `trailing`.
 */
export function Header({ title, subtitle, actions = [], isLarge, trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shownActions = actions.filter((action) => action?.onPress);
  const subtitleText = subtitle ? (
    <Text variant="caption" tone="secondary" numberOfLines={1}>
      {subtitle}
    </Text>
  ) : null;

  if (isLarge) {
    return (
      <Row style={styles.header}>
        <Stack gap="none" grow>
          {subtitleText}
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
        </Stack>
        {renderActions(shownActions)}
        {trailing}
      </Row>
    );
  }

  return (
    <Row style={styles.header}>
      <Row style={styles.side}>
        {navigation.canGoBack() && (
          <IconButton icon="arrow-left" label={t('actions.back')} onPress={navigation.goBack} />
        )}
      </Row>
      <Stack gap="none" align="center" grow>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitleText}
      </Stack>
      <Row justify="flex-end" style={styles.side}>
        {renderActions(shownActions)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  side: { minWidth: MIN_TOUCH_SIZE },
});
