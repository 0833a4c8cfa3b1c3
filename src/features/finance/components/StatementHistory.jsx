import { useTranslation } from 'react-i18next';
import { Card, Section, Timeline } from '../../../design-system';
import { formatDateTime, joinParts } from '../../../utils';

const STYLES_BY_KIND = {
  disputed: { icon: 'alert-outline', tone: 'error' },
  replied: { icon: 'reply-outline', tone: 'info' },
};

export function StatementHistory({ statement: { history, state } }) {
  const { t } = useTranslation('finance');
  const steps = history.map((event) => ({
    title: t(`statement.events.${event.kind}`),
    subtitle: joinParts(event.userName, formatDateTime(event.createdAt)),
    note: event.comment,
    ...STYLES_BY_KIND[event.kind],
  }));
  if (state !== 'confirmed') {
    steps.push({ title: t(`statement.waiting.${state}`), state: 'current' });
  }
  return (
    <Section title={t('statement.history')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
