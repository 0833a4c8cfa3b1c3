import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../design-system';
import { getPeriodEnd } from '../periods';
import { DEFAULTS_BY_KIND } from '../priceForm';

/** Standing or special. A switch also moves the quantity and end date, if they are defaults. */
export function PriceKindField() {
  const { t } = useTranslation('prices');
  const { clearErrors, getValues, setValue } = useFormContext();
  const currentKind = useWatch({ name: 'kind' });

  function getDefaults(kind) {
    const { qty, monthCount } = DEFAULTS_BY_KIND[kind];
    return { qty, validTo: getPeriodEnd(getValues('validFrom'), monthCount) };
  }

  function moveDefaults(kind) {
    Object.entries(getDefaults(currentKind))
      .filter(([name, defaultValue]) => getValues(name) === defaultValue)
      .forEach(([name]) => setValue(name, getDefaults(kind)[name]));
    // A price that one kind refuses may suit the other.
    clearErrors(['price', 'qty']);
  }

  const options = Object.keys(DEFAULTS_BY_KIND).map((value) => ({
    value,
    label: t(`priceSources.${value}`),
  }));
  return (
    <ChoiceField
      name="kind"
      label={t('kind')}
      hint={t(`kindHints.${currentKind}`)}
      options={options}
      onSelect={moveDefaults}
    />
  );
}
