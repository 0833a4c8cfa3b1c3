import { useFormContext, useWatch } from 'react-hook-form';
import { changeFieldValue } from '../../utils';
import { Row } from '../basics/Layout';
import { Chip } from '../controls/Chips';

/** Fills the field `name` in one tap. `options` are `{value, label, accessibilityLabel?}`. */
export function SuggestionChips({ name, label, options }) {
  const form = useFormContext();
  const currentValue = useWatch({ name });
  return options.length > 0 ? (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          isSelected={value === currentValue}
          onPress={() => changeFieldValue(form, name, value)}
          {...chipProps}
        />
      ))}
    </Row>
  ) : null;
}
