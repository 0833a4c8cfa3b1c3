import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ConfirmSheet, IconButton, QueryContent, Row, Text } from '../../../design-system';
import { formatMonth, getCurrentMonth, shiftMonth } from '../../../utils';
import { useIssuePreview, useIssueStatements } from '../hooks';

function IssuePreview({ month }) {
  const { t } = useTranslation('finance');
  return (
    <QueryContent query={useIssuePreview(month)}>
      {({ newCount, existingCount }) =>
        newCount > 0 ? (
          <Callout
            tone="warning"
            icon="lock-outline"
            title={t('issue.newCount', { count: newCount })}
            message={t('issue.closesMonth', { month })}
          />
        ) : (
          <Callout
            title={t('issue.nothingNew')}
            message={
              existingCount > 0
                ? t('issue.existingCount', { count: existingCount })
                : t('issue.noBalances')
            }
          />
        )
      }
    </QueryContent>
  );
}

/** Chooses a finished month, shows what issuing it would do, and issues it. */
export function IssueSheet({ sheet }) {
  const { t } = useTranslation('finance');
  const lastFinishedMonth = shiftMonth(getCurrentMonth(), -1);
  const [month, setMonth] = useState(lastFinishedMonth);
  const issue = useIssueStatements({
    successMessage: ({ newCount }) =>
      newCount > 0 ? t('issue.done', { count: newCount }) : t('issue.nothingNew'),
  });
  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('issue.title')}
      confirmLabel={t('issue.submit')}
      write={issue}
      variables={{ month }}
    >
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
      <IssuePreview month={month} />
    </ConfirmSheet>
  );
}
