import { Switch } from 'react-native-paper';
import { Icon } from '../basics/Icon';
import { ListRow } from '../content/ListRow';
import { useColors } from '../theme/ThemeProvider';

const ICONS_BY_ROLE = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
};

/** A ListRow that toggles. With `role="radio"` it is one of several choices. */
export function CheckRow({ isChecked, onChange, role = 'checkbox', isDisabled, ...rowProps }) {
  const icon = ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked'];
  const enabledTone = isChecked ? 'primary' : 'secondary';
  return (
    <ListRow
      role={role}
      aria-checked={Boolean(isChecked)}
      isDisabled={isDisabled}
      titleTone={isDisabled ? 'secondary' : undefined}
      onPress={() => onChange(!isChecked)}
      trailing={<Icon name={icon} size={22} tone={isDisabled ? 'controlOutline' : enabledTone} />}
      {...rowProps}
    />
  );
}

/** A ListRow that ends in a switch. */
export function SwitchRow({ isChecked, onChange, isDisabled, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      action={
        <Switch
          accessibilityLabel={rowProps.title}
          value={Boolean(isChecked)}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.primaryMuted, false: colors.controlOutline }}
        />
      }
      {...rowProps}
    />
  );
}
