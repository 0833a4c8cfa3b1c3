import { useFormContext, useWatch } from 'react-hook-form';
import { Chip, Row } from '../../../design-system';

/** Fills the text field `name` with one of `suggestions`, in one tap. */
export function SuggestionChips({ name, suggestions }) {
  const { setValue } = useFormContext();
  const value = useWatch({ name });
  return suggestions.length > 0 ? (
    <Row wrap>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() => setValue(name, suggestion, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </Row>
  ) : null;
}
