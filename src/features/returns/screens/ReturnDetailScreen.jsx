import { useTranslation } from 'react-i18next';
import { DetailScreen, Section } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { AfterSalesTrack } from '../components/AfterSalesTrack';
import { ReturnActionBar } from '../components/ReturnActionBar';
import { ReturnSummary } from '../components/ReturnSummary';
import { useReturnQuery } from '../hooks';

export function ReturnDetailScreen({ route }) {
  const { t } = useTranslation('returns');
  const linkTo = useRouteLink();
  const query = useReturnQuery(route.params.id);
  const linkToReview = ({ processId }) =>
    processId && linkTo(Route.ProcessDetail, { id: processId });

  return (
    <DetailScreen
      title={t('return')}
      subtitle={query.data?.no}
      query={query}
      footer={(record) => <ReturnActionBar record={record} />}
    >
      {(record) => (
        <>
          <ReturnSummary record={record} />
          <Section
            title={t('track')}
            action={{ label: t('viewReview'), onPress: linkToReview(record) }}
          >
            <AfterSalesTrack record={record} />
          </Section>
        </>
      )}
    </DetailScreen>
  );
}
