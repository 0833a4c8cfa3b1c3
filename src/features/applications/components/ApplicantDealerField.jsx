import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DealerField } from '../../../components/DealerPicker';
import { Link } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';

/** The applicant's dealer: one that exists, or one created here from the application. */
export function ApplicantDealerField({ application: { id, company, name, mobile } }) {
  const { t } = useTranslation('applications');
  const { setValue } = useFormContext();
  const createdDealer = useRoute().params.dealer;
  const linkTo = useRouteLink();
  const openDealerForm = linkTo(Route.DealerForm, { application: { id, company, name, mobile } });

  useEffect(() => {
    if (createdDealer) {
      setValue('dealerId', createdDealer.id, { shouldValidate: true });
    }
  }, [createdDealer, setValue]);

  return (
    <>
      <DealerField hint={t('dealerHint')} initialRecords={[createdDealer]} />
      {openDealerForm && !createdDealer ? (
        <Link icon="plus" label={t('addDealer')} onPress={openDealerForm} hasChevron={false} />
      ) : null}
    </>
  );
}
