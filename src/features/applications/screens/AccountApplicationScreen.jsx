import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  FormScreen,
  Screen,
  ScrollBody,
  Text,
  Timeline,
  useValidatedForm,
} from '../../../design-system';
import { applicantSchema, toApplicantValues } from '../applicantForm';
import { ApplicantFields } from '../components/ApplicantFields';
import { useSubmitApplication } from '../hooks';

function Confirmation({ mobile, onDone }) {
  const { t } = useTranslation('applications');
  const steps = [
    { title: t('sent.received') },
    { title: t('sent.review'), subtitle: t('sent.reviewHint'), state: 'current' },
    { title: t('sent.signIn'), subtitle: t('sent.signInHint', { mobile }), state: 'upcoming' },
  ];
  const footer = (
    <ActionBar>
      <Button label={t('sent.backToSignIn')} onPress={onDone} grow />
    </ActionBar>
  );
  return (
    <Screen title={t('applyForAccount')} footer={footer}>
      <ScrollBody>
        <EmptyState
          icon="check"
          tone="success"
          title={t('sent.title')}
          message={t('sent.message', { mobile })}
          isCompact
        />
        <Card>
          <Timeline steps={steps} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

export function AccountApplicationScreen({ navigation }) {
  const { t } = useTranslation('applications');
  const [receipt, setReceipt] = useState(null);
  const form = useValidatedForm(applicantSchema, toApplicantValues());
  const submit = useSubmitApplication({ onSuccess: setReceipt });

  if (receipt) {
    return <Confirmation mobile={receipt.mobile} onDone={navigation.goBack} />;
  }
  return (
    <FormScreen title={t('applyForAccount')} form={form} write={submit}>
      <Text tone="secondary">{t('introduction')}</Text>
      <ApplicantFields isOwn />
    </FormScreen>
  );
}
