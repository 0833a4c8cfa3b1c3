import { useTranslation } from 'react-i18next';
import { ReviewCallout } from '../../../components/ReviewCallout';
import { ActionBar, Button, Card, DetailScreen, ListRow } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDateTime } from '../../../utils';
import { ContractRecord } from '../components/ContractRecord';
import { useContractQuery } from '../hooks';

const STYLES_BY_OUTCOME = {
  approved: { icon: 'check-decagram-outline', tone: 'success' },
  withdrawn: { icon: 'undo-variant', tone: 'neutral' },
};

function ContractBody({ contract }) {
  const { t } = useTranslation('contracts');
  const linkTo = useRouteLink();
  const { processId, state } = contract;
  const lastStep = contract.history.at(-1);

  return (
    <>
      <ReviewCallout
        processId={processId}
        state={state}
        reviewerName={contract.currentReviewerName}
        comment={lastStep.comment}
      />
      <ContractRecord contract={contract} />
      {state in STYLES_BY_OUTCOME && (
        <Card isDivided>
          <ListRow
            title={t(`outcomes.${state}`, { name: lastStep.userName })}
            subtitle={formatDateTime(lastStep.time)}
            onPress={linkTo(Route.ProcessDetail, { id: processId })}
            {...STYLES_BY_OUTCOME[state]}
          />
        </Card>
      )}
    </>
  );
}

export function ContractDetailScreen({ route }) {
  const { t } = useTranslation('contracts');
  const linkTo = useRouteLink();
  const query = useContractQuery(route.params.id);

  const renderActions = ({ allowedActions, processId }) => (
    <ActionBar>
      {allowedActions.includes('reopen') && (
        <Button
          label={t('reopen')}
          icon="pencil-outline"
          onPress={linkTo(Route.ContractForm, { sourceProcessId: processId })}
          grow
        />
      )}
    </ActionBar>
  );

  return (
    <DetailScreen
      title={t('contract')}
      subtitle={query.data?.no}
      query={query}
      footer={renderActions}
    >
      {(contract) => <ContractBody contract={contract} />}
    </DetailScreen>
  );
}
