import { useTranslation } from 'react-i18next';
import { Callout } from '../../../design-system';

function chooseEffect(kind, { isAboveList, difference, replacedPrice, prevailingPrice }) {
  if (difference === null) {
    return undefined;
  }
  if (isAboveList && kind === 'special') {
    return { tone: 'error', key: 'errors.specialAboveList' };
  }
  if (isAboveList) {
    return { tone: 'warning', key: replacedPrice ? 'effects.backToList' : 'effects.aboveList' };
  }
  if (replacedPrice) {
    return { tone: 'info', key: 'effects.replaces' };
  }
  return prevailingPrice ? { tone: 'warning', key: 'effects.notLower' } : undefined;
}

/** Says when a requested price would be refused, change nothing, or replace another. */
export function PriceEffectNotice({ kind, comparison }) {
  const { t } = useTranslation('prices');
  const effect = chooseEffect(kind, comparison);
  return effect ? <Callout tone={effect.tone} message={t(effect.key, comparison)} /> : null;
}
