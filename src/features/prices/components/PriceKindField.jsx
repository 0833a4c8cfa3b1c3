import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, FieldFrame, Row, useField } from '../../../design-system';
import { getPeriodEnd } from '../periods';
import { DEFAULTS_BY_KIND } from '../priceForm';

/** Standing or special. A switch also moves the quantity and end date, if they are defaults. */
export function PriceKindField() {
  const { t } = useTranslation('prices');
  const { clearErrors, getValues, setValue } = useFormContext();
  const field = useField('kind');

  function getDefaults(kind) {
    const { qty, monthCount } = DEFAULTS_BY_KIND[kind];
    return { qty, validTo: getPeriodEnd(getValues('validFrom'), monthCount) };
  }

  function selectKind(kind) {
    Object.entries(getDefaults(field.value))
      .filter(([name, defaultValue]) => getValues(name) === defaultValue)
      .forEach(([name]) => setValue(name, getDefaults(kind)[name]));
    // A price that one kind refuses may suit the other.
    clearErrors(['price', 'qty']);
    field.onChange(kind);
  }

  return (
    <FieldFrame label={t('kind')} hint={t(`kindHints.${field.value}`)}>
      <Row wrap role="radiogroup" aria-label={t('kind')}>
        {Object.keys(DEFAULTS_BY_KIND).map((kind) => (
          <Chip
            key={kind}
            label={t(`priceSources.${kind}`)}
            isSelected={kind === field.value}
            onPress={() => selectKind(kind)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
