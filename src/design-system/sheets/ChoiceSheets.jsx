import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { i18n } from '../../i18n';
import { ListRow } from '../content/ListRow';
import { CheckRow } from '../controls/ToggleRows';
import { Sheet } from './Sheet';

/** The Header action that opens the MenuSheet of `sheet`. */
export const createMenuAction = (sheet) => ({
  icon: 'dots-horizontal',
  label: i18n.t('actions.more'),
  onPress: sheet.open,
});

/**
 * A menu of `{label, icon, description?, isDestructive?, onPress}` actions. Entries that are falsy
 * or lack `onPress` are left out.
 */
export function MenuSheet({ sheet, title, actions }) {
  const { t } = useTranslation();
  return (
    <Sheet sheet={sheet} title={title ?? t('actions.more')}>
      <View>
        {actions
          .filter((action) => action?.onPress)
          .map(({ label, icon, description, isDestructive, onPress }) => (
            <ListRow
              key={label}
              icon={icon}
              tone={isDestructive ? 'error' : 'primary'}
              title={label}
              titleTone={isDestructive ? 'error' : undefined}
              subtitle={description}
              trailing={null}
              onPress={() => {
                sheet.close();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

/** A choice of one among a few `{value, label, description?, icon?}` options. */
export function OptionSheet({ sheet, title, options, value, onChange }) {
  return (
    <Sheet sheet={sheet} title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <CheckRow
            key={String(option.value)}
            role="radio"
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            isChecked={(option.value ?? null) === (value ?? null)}
            onChange={() => {
              sheet.close();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
