import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api';
import { FormLoader } from '../../../design-system';
import { useCanOpenRoute } from '../../../hooks';
import { Route } from '../../../routes';
import { FormUnavailable } from '../components/FormUnavailable';
import { RegistrationForm } from '../components/RegistrationForm';
import { useCustomerQuery, useRegistrationQuery, useRegistrationSubjectSource } from '../hooks';
import { PROCESS_TYPES_BY_KIND } from '../processTypes';

/** What the user must do first when a kind of registration has nothing to start from. */
const PREREQUISITES_BY_KIND = {
  first: { icon: 'domain', route: Route.CustomerForm },
  secondary: {
    icon: 'clipboard-text-outline',
    route: Route.RegistrationForm,
    params: { kind: 'first' },
  },
};

export function RegistrationFormScreen({ navigation, route }) {
  const { t } = useTranslation('customers');
  const { kind = 'first', id, customerId, predecessorId, isReopened } = route.params;
  const canOpenRoute = useCanOpenRoute();
  const title = t(`processTypes.${PROCESS_TYPES_BY_KIND[kind]}`);
  const source = useRegistrationSubjectSource(kind, customerId);
  const subjectQuery = usePagedQuery({ ...source, enabled: !id && !customerId });
  const queries = [
    useRegistrationQuery(id),
    useRegistrationQuery(predecessorId),
    useCustomerQuery(customerId),
    subjectQuery,
  ];

  function leaveForm({ state, processId }) {
    if (isReopened && state === 'applied') {
      navigation.replace(Route.ProcessDetail, { id: processId });
    } else {
      navigation.goBack();
    }
  }

  function renderPrerequisite() {
    const { icon, route: nextRoute, params } = PREREQUISITES_BY_KIND[kind];
    const openNextRoute = () => navigation.replace(nextRoute, params);
    return (
      <FormUnavailable
        screenTitle={title}
        icon={icon}
        title={t(`prerequisites.${kind}.title`)}
        message={t(`prerequisites.${kind}.message`)}
        action={{
          label: t(`prerequisites.${kind}.action`),
          icon: 'plus',
          onPress: canOpenRoute(nextRoute) ? openNextRoute : undefined,
        }}
      />
    );
  }

  function renderForm(registration, predecessor, customer) {
    if (subjectQuery.isEnabled && subjectQuery.items.length === 0) {
      return renderPrerequisite();
    }
    if (registration && !registration.allowedActions.includes('edit')) {
      return (
        <FormUnavailable
          screenTitle={title}
          icon="lock-outline"
          title={t('cannotEdit')}
          message={t('registrationLocked')}
        />
      );
    }
    return (
      <RegistrationForm
        title={title}
        kind={kind}
        source={source}
        registration={registration}
        predecessor={predecessor}
        customer={
          registration ? { id: registration.customerId, name: registration.customerName } : customer
        }
        onSaved={leaveForm}
      />
    );
  }

  return (
    <FormLoader title={title} queries={queries}>
      {renderForm}
    </FormLoader>
  );
}
