import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, MIN_TOUCH_SIZE, Row, spacing, Text, Touchable } from '../../../design-system';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n';
import { setLanguage } from '../../../stores/preferences';

export function LanguageSwitch() {
  const { t, i18n } = useTranslation('auth');
  return (
    <Row gap="none" justify="center" role="radiogroup" aria-label={t('language')}>
      <Icon name="translate" size={16} />
      {LANGUAGES.map((language) => {
        const isSelected = language === i18n.language;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setLanguage(language)}
            style={styles.option}
          >
            <Text
              variant={isSelected ? 'label' : 'bodySmall'}
              tone={isSelected ? 'text' : 'secondary'}
            >
              {LANGUAGE_NAMES[language]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
