import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CustomerField } from '../../../components/CustomerPicker';
import { DealerField } from '../../../components/DealerPicker';
import { RolesField } from '../../../components/RolePicker';
import {
  Card,
  ChoiceField,
  CodeField,
  MobileField,
  Section,
  TextField,
} from '../../../design-system';
import { useCurrentUser, usePermission } from '../../../hooks';
import { hasField, SIDES } from '../userForm';
import { CrmDepartmentField, DepartmentField, StaffField, toInitialRecords } from './RecordFields';

function SideField({ side }) {
  const { t } = useTranslation('organisation');
  const { isAdministrator } = useCurrentUser();
  const sides = SIDES.filter((value) => value !== 'admin' || isAdministrator);
  return (
    <ChoiceField
      name="side"
      label={t('users.side')}
      hint={t(`users.sideHints.${side}`)}
      options={sides.map((value) => ({ value, label: t(`sides.${value}`) }))}
    />
  );
}

function PositionFields({ user }) {
  const { t } = useTranslation('organisation');
  return (
    <Section title={t('users.position')}>
      <Card gap="lg">
        <StaffField
          name="superiorId"
          label={t('users.superior')}
          hint={t('users.superiorHint')}
          initialRecords={toInitialRecords(user?.superiorId, user?.superiorName)}
        />
        <DepartmentField
          name="deptId"
          label={t('departments.department')}
          initialRecords={toInitialRecords(user?.deptId, user?.deptName)}
        />
        <CrmDepartmentField
          name="crmDeptId"
          label={t('crm.department')}
          hint={t('users.crmHint')}
          placeholder={t('users.crmFromDepartment')}
          initialRecords={toInitialRecords(user?.crmDeptId, user?.crmDeptName)}
        />
      </Card>
    </Section>
  );
}

/** `user` is the one being edited, whose account and side are fixed. `dealer` is a prefilled one. */
export function UserFields({ user, dealer }) {
  const { t } = useTranslation('organisation');
  const side = useWatch({ name: 'side' });
  const canReadCustomers = usePermission('customer.read');
  // Saving another change must not give an existing user a role that nobody chose.
  const editedRoleProps = user && { initialRecords: user.roles, isPreselectable: () => false };
  return (
    <>
      <Card gap="lg">
        <TextField
          name="name"
          label={t('users.name')}
          icon="account-outline"
          autoCapitalize="words"
        />
        {!user && (
          <CodeField
            name="account"
            label={t('users.account')}
            icon="at"
            hint={t('users.accountHint')}
          />
        )}
        <MobileField name="mobile" label={t('users.mobile')} isOptional={user?.mobile === ''} />
      </Card>
      <Section title={t('users.access')}>
        <Card gap="lg">
          {!user && <SideField side={side} />}
          <RolesField key={side} side={side} {...editedRoleProps} />
          {hasField(side, 'dealerId') && (
            <DealerField
              label={t('users.linkedDealer')}
              initialRecords={[dealer, ...toInitialRecords(user?.dealerId, user?.dealerName)]}
            />
          )}
          {hasField(side, 'customerIds') && canReadCustomers && (
            <CustomerField
              name="customerIds"
              label={t('users.linkedCustomers')}
              hint={t('users.linkedCustomersHint')}
              initialRecords={user?.customers}
              isMultiple
              isOptional
            />
          )}
        </Card>
      </Section>
      {hasField(side, 'superiorId') && <PositionFields user={user} />}
    </>
  );
}
