import { useTranslation } from 'react-i18next';
import { useProcessQuery } from '../../../components/useProcessQuery';
import { Callout, createMenuAction, DetailScreen, Section, useSheet } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { FollowUpActionBar } from '../components/FollowUpActionBar';
import { ProcessHistory } from '../components/ProcessHistory';
import { ReviewerActionBar } from '../components/ReviewerActionBar';
import { useProcessType } from '../useProcessType';

function ProcessBody({ process }) {
  const { t } = useTranslation('processes');
  const { RecordView } = useProcessType(process.type);
  const lastStep = process.history.at(-1);
  return (
    <>
      {process.state === 'rejected' && (
        <Callout
          tone="error"
          title={t('reviewCallout.rejected', { name: lastStep.userName })}
          message={lastStep.comment}
        />
      )}
      <RecordView process={process} record={process.record} />
      <Section title={t('historyTitle')}>
        <ProcessHistory process={process} />
      </Section>
    </>
  );
}

function ProcessActionBar({ process, menuSheet }) {
  const linkTo = useRouteLink();
  const { getApprovalTarget, getReopenTarget } = useProcessType(process.type);
  const linkToTarget = (target) => (target ? linkTo(target.route, target.params) : undefined);

  return process.allowedActions.includes('approve') ? (
    <ReviewerActionBar
      process={process}
      menuSheet={menuSheet}
      onOpenApprovalForm={linkToTarget(getApprovalTarget?.(process))}
    />
  ) : (
    <FollowUpActionBar process={process} onReopen={linkToTarget(getReopenTarget?.(process))} />
  );
}

export function ProcessDetailScreen({ route }) {
  const { t } = useTranslation('processes');
  const query = useProcessQuery(route.params.id);
  const menuSheet = useSheet();
  const { type, subject, allowedActions } = query.data ?? {};

  return (
    <DetailScreen
      title={type ? t(`processTypes.${type}`) : t('process')}
      subtitle={subject}
      actions={[allowedActions?.includes('transfer') && createMenuAction(menuSheet)]}
      query={query}
      footer={(process) => (
        <ProcessActionBar key={process.id} process={process} menuSheet={menuSheet} />
      )}
    >
      {(process) => <ProcessBody process={process} />}
    </DetailScreen>
  );
}
