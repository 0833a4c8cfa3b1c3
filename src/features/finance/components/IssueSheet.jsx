import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  IconButton,
  QueryContent,
  Row,
  Sheet,
  Text,
} from '../../../design-system';
import { formatMonth, getCurrentMonth, shiftMonth } from '../../../utils';
import { useIssuePreviewQuery, useIssueStatements } from '../hooks';

function IssuePreview({ month, newCount, existingCount }) {
  const { t } = useTranslation('finance');
  if (newCount === 0) {
    const reasonKey = existingCount > 0 ? 'issue.existingCount' : 'issue.noBalances';
    return (
      <Callout title={t('issue.nothingNew')} message={t(reasonKey, { count: existingCount })} />
    );
  }
  return (
    <Callout
      tone="warning"
      icon="lock-outline"
      title={t('issue.newCount', { count: newCount })}
      message={t('issue.closesMonth', { month })}
    />
  );
}

function IssueControls({ issue, onIssued }) {
  const { t } = useTranslation('finance');
  const lastFinishedMonth = shiftMonth(getCurrentMonth(), -1);
  const [month, setMonth] = useState(lastFinishedMonth);
  const previewQuery = useIssuePreviewQuery(month);
  return (
    <>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('issue.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text variant="subtitle" align="center" grow>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('issue.nextMonth')}
          isDisabled={month >= lastFinishedMonth}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <QueryContent query={previewQuery}>{(preview) => <IssuePreview {...preview} />}</QueryContent>
      <Button
        label={t('issue.submit')}
        write={issue}
        isDisabled={!previewQuery.data?.newCount}
        onPress={() => issue.send({ month }, { onSuccess: onIssued })}
      />
    </>
  );
}

/** Chooses a finished month, shows what issuing it would do, and issues it. */
export function IssueSheet({ sheet }) {
  const { t } = useTranslation('finance');
  const issue = useIssueStatements({
    successMessage: ({ newCount }) =>
      newCount > 0 ? t('issue.done', { count: newCount }) : t('issue.nothingNew'),
  });
  return (
    <Sheet sheet={sheet} title={t('issue.title')}>
      <IssueControls issue={issue} onIssued={sheet.close} />
    </Sheet>
  );
}
