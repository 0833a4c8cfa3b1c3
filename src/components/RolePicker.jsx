import { useTranslation } from 'react-i18next';
import { http } from '../api';
import { RecordField } from '../design-system';
import { createListRule, joinParts } from '../utils';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** The grant that stands for every permission. */
export const ALL_PERMISSIONS = '*';

/** The roles that the user may see, as usePagedQuery's `{queryKey, fetchPage}`. */
export const ROLE_SOURCE = {
  queryKey: ['roles'],
  /** @returns {Promise<Schemas['Page_RoleRowOutput_']>} */
  fetchPage: (params) => http.get('/roles', params),
};

export const createRolesRule = ({ min = 1 } = {}) => createListRule({ min, max: 20 });

export const hasAllPermissions = (role) => role.permissions.includes(ALL_PERMISSIONS);

export function describeRoleSize(role, t) {
  return hasAllPermissions(role)
    ? t('rolePicker.allPermissions')
    : t('rolePicker.permissionCount', { count: role.permissionCount });
}

/** The roles that the user may grant on `side`, bound to `roleIds`. It takes RecordField's props. */
export function RolesField({ side, ...props }) {
  const { t } = useTranslation();
  // A prefilled role has only its id and name.
  const describeRole = (role) => ({
    title: role.name,
    subtitle:
      role.sides &&
      joinParts(
        describeRoleSize(role, t),
        !role.sides.includes(side) && t('rolePicker.partlyApplies'),
      ),
  });
  return (
    <RecordField
      name="roleIds"
      label={t('rolePicker.label')}
      source={{ ...ROLE_SOURCE, params: { side } }}
      searchPlaceholder={t('rolePicker.searchHint')}
      empty={{ icon: 'shield-account-outline', message: t('rolePicker.emptyHint') }}
      describeRecord={describeRole}
      // Making an administrator must be a deliberate choice.
      isPreselectable={(role) => role.sides.includes(side) && !hasAllPermissions(role)}
      isMultiple
      {...props}
    />
  );
}
