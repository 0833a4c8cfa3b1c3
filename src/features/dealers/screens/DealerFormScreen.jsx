import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerField } from '../../../components/OwnerPicker';
import { useDealerQuery } from '../../../components/useDealerQuery';
import { Callout, FormLoader, FormScreen, useValidatedForm } from '../../../design-system';
import { useCurrentUser, usePermission } from '../../../hooks';
import { Route } from '../../../routes';
import { pickChangedFields } from '../../../utils';
import { OpeningTermsFields } from '../components/OpeningTermsFields';
import { ProfileFields } from '../components/ProfileFields';
import { newDealerSchema, profileSchema, toDealerBody, toProfileValues } from '../dealerForm';
import { useCreateDealer, useUpdateDealer } from '../hooks';

/** With an `application`, the form starts with the applicant's details and returns to it. */
function NewDealerForm({ application, navigation }) {
  const { t } = useTranslation('dealers');
  const user = useCurrentUser();
  const isHeadOffice = user.side === 'admin';
  const canChooseOwner = usePermission('dealer.transfer') || isHeadOffice;
  const form = useValidatedForm(newDealerSchema, {
    ...toProfileValues({
      name: application?.company,
      contactName: application?.name,
      contactPhone: application?.mobile,
    }),
    ownerId: isHeadOffice ? null : user.id,
    creditLimit: '',
    termDays: '',
    openingBalance: '',
    openingDate: null,
  });
  const create = useCreateDealer({
    successMessage: t('created'),
    onSuccess: ({ id, name }) =>
      application
        ? navigation.popTo(Route.ApplicationDetail, { id: application.id, dealer: { id, name } })
        : navigation.replace(Route.DealerDetail, { id }),
  });

  return (
    <FormScreen
      title={t('newDealer')}
      submitLabel={t('createDealer')}
      form={form}
      write={create}
      toVariables={toDealerBody}
    >
      <ProfileFields>{canChooseOwner && <OwnerField initialRecords={[user]} />}</ProfileFields>
      {isHeadOffice ? <OpeningTermsFields /> : <Callout message={t('startsWithoutCredit')} />}
    </FormScreen>
  );
}

function EditDealerForm({ dealer, navigation }) {
  const { t } = useTranslation('dealers');
  // A refetch may bring a colleague's edit; only what this user changed is sent.
  const [initialDealer] = useState(dealer);
  const form = useValidatedForm(profileSchema, toProfileValues(initialDealer));
  const update = useUpdateDealer({
    successMessage: t('saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('dealerActions.edit')}
      submitLabel={t('actions.save')}
      form={form}
      write={update}
      toVariables={(values) => ({
        id: initialDealer.id,
        ...pickChangedFields(toDealerBody(values), initialDealer),
      })}
    >
      <ProfileFields />
    </FormScreen>
  );
}

export function DealerFormScreen({ route, navigation }) {
  const { t } = useTranslation('dealers');
  const query = useDealerQuery(route.params.id);
  return route.params.id ? (
    <FormLoader title={t('dealerActions.edit')} queries={[query]}>
      {(dealer) => <EditDealerForm dealer={dealer} navigation={navigation} />}
    </FormLoader>
  ) : (
    <NewDealerForm application={route.params.application} navigation={navigation} />
  );
}
