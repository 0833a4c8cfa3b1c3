import { useTranslation } from 'react-i18next';
import { Callout } from '../../design-system';
import { useFeatureRegistry } from '../../hooks';

function UnknownRecordView() {
  const { t } = useTranslation('processes');
  return <Callout tone="warning" message={t('updateToSeeRecord')} />;
}

// The server can be newer than the app on a phone.
const UNKNOWN_TYPE = {
  RecordView: UnknownRecordView,
  describeProcess: (process) => ({ detail: process.subject }),
};

/** The definition that a feature registered for `type`. */
export const useProcessType = (type) => useFeatureRegistry().processTypes[type] ?? UNKNOWN_TYPE;
