import { useTranslation } from 'react-i18next';
import { Card, ListRow, OptionSheet, useSheet } from '../../../design-system';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n';
import { setAppearance, setLanguage, usePreferenceStore } from '../../../stores/preferences';

function PreferenceRow({ icon, title, options, value, onChange }) {
  const sheet = useSheet();
  const label = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow icon={icon} tone="info" title={title} value={label} onPress={sheet.open} />
      <OptionSheet
        sheet={sheet}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function PreferenceCard() {
  const { t } = useTranslation('me');
  const { language, appearance } = usePreferenceStore();
  const systemOption = { value: 'system', label: t('followPhone') };
  return (
    <Card isDivided>
      <PreferenceRow
        icon="translate"
        title={t('language')}
        options={[
          systemOption,
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language}
        onChange={setLanguage}
      />
      <PreferenceRow
        icon="theme-light-dark"
        title={t('appearance')}
        options={[systemOption, ...['light', 'dark'].map((value) => ({ value, label: t(value) }))]}
        value={appearance}
        onChange={setAppearance}
      />
    </Card>
  );
}
