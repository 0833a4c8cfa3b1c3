import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Callout,
  ConfirmSheet,
  Detail,
  Link,
  useSheet,
} from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';
import { formatDateTime, joinParts } from '../../../utils';
import { useReissuePassword } from '../hooks';
import { ApplicantCard } from './ApplicantCard';

function Outcome({ application }) {
  const { t } = useTranslation('applications');
  const { state, handledByName, decidedAt, reason, userId } = application;
  const linkTo = useRouteLink();
  const openUser = linkTo(Route.UserDetail, { id: userId });
  return (
    <Callout
      tone={state === 'approved' ? 'success' : 'error'}
      title={t(`decidedBy.${state}`, { name: handledByName })}
      message={joinParts(formatDateTime(decidedAt), reason)}
    >
      {userId && openUser ? <Link label={t('openUser')} tone="success" onPress={openUser} /> : null}
    </Callout>
  );
}

/** The body of an approved or rejected application, and of one that has not loaded. */
export function DecidedApplication({ id, query, onReissue }) {
  const { t } = useTranslation('applications');
  const sheet = useSheet();
  const reissue = useReissuePassword({ onSuccess: onReissue });

  const renderFooter = ({ allowedActions }) => (
    <ActionBar>
      {allowedActions.includes('reissuePassword') && (
        <Button
          label={t('reissue')}
          icon="lock-reset"
          variant="tonal"
          write={reissue}
          onPress={sheet.open}
          grow
        />
      )}
    </ActionBar>
  );

  return (
    <>
      <Detail query={query} footer={renderFooter}>
        {(application) => (
          <>
            <Outcome application={application} />
            <ApplicantCard record={application} />
          </>
        )}
      </Detail>
      <ConfirmSheet
        sheet={sheet}
        title={t('reissueTitle')}
        message={t('reissueMessage')}
        write={reissue}
        variables={id}
      />
    </>
  );
}
