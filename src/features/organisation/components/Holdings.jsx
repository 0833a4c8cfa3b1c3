import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../design-system';
import { joinNames } from '../../../utils';
import { listHeldKinds, STYLES_BY_HOLDING } from '../holdings';

/** The dealers, customers and pending reviews that depend on a user. */
export function Holdings({ holdings }) {
  const { t } = useTranslation('organisation');

  function describeNames({ count, names }) {
    const name = joinNames(names);
    return count > names.length
      ? t('holdings.andMore', { name, count: count - names.length })
      : name;
  }

  return (
    <Card isDivided>
      {listHeldKinds(holdings).map((kind) => (
        <ListRow
          key={kind}
          title={t(`holdings.${kind}`, { count: holdings[kind].count })}
          subtitle={describeNames(holdings[kind])}
          {...STYLES_BY_HOLDING[kind]}
        />
      ))}
    </Card>
  );
}
