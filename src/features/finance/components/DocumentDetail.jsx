import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Callout,
  DetailScreen,
  KeyValue,
  ReasonSheet,
  useSheet,
} from '../../../design-system';
import { formatDateTime, joinParts } from '../../../utils';

export function RecordedBy({ record }) {
  const { t } = useTranslation('finance');
  const value = joinParts(record.createdByName, formatDateTime(record.createdAt));
  return <KeyValue label={t('recordedBy')} value={value} />;
}

/** The screen of an invoice or a receipt, with voiding. `kind` is 'invoice' or 'receipt'. */
export function DocumentDetail({ kind, query, voidWrite, children }) {
  const { t } = useTranslation('finance');
  const voidSheet = useSheet();
  const voidLabel = t(`${kind}.void`);

  const renderFooter = ({ allowedActions }) => (
    <ActionBar>
      {allowedActions.includes('void') && (
        <Button
          label={voidLabel}
          variant="danger"
          write={voidWrite}
          onPress={voidSheet.open}
          grow
        />
      )}
    </ActionBar>
  );

  return (
    <>
      <DetailScreen
        title={t(`${kind}.title`)}
        subtitle={query.data?.no}
        query={query}
        footer={renderFooter}
      >
        {(record) => (
          <>
            {record.voidedAt ? (
              <Callout
                tone="warning"
                icon="cancel"
                title={t('voidedBy', {
                  name: record.voidedByName,
                  time: formatDateTime(record.voidedAt),
                })}
                message={record.voidReason}
              />
            ) : null}
            {children(record)}
          </>
        )}
      </DetailScreen>
      <ReasonSheet
        sheet={voidSheet}
        title={voidLabel}
        message={t(`${kind}.voidMessage`)}
        placeholder={t('reasonIsShown')}
        submitLabel={t('void')}
        isDestructive
        write={voidWrite}
        toVariables={({ reason }) => ({ id: query.data.id, reason })}
      />
    </>
  );
}
