import { useTranslation } from 'react-i18next';
import { ALL_PERMISSIONS } from '../../../components/RolePicker';
import { Card, CheckRow, FieldError, Section, SwitchRow, useField } from '../../../design-system';
import { useCurrentUser } from '../../../hooks';
import { toggleItem } from '../../../utils';
import { ICONS_BY_MODULE, isGranted, setModuleGrants, useCanGrant } from '../grants';

function describeSides(sides, t) {
  const sideNames = sides.map((side) => t(`sides.${side}`)).join(' / ');
  return sides.length < 3 ? t('roles.onlyFor', { sides: sideNames }) : undefined;
}

function ModuleCard({ module, grants, onChange, isReadOnly }) {
  const { t } = useTranslation('organisation');
  const canGrant = useCanGrant();
  const keys = module.permissions.map(({ key }) => key);
  const grantedKeys = keys.filter((key) => isGranted(grants, key));
  const grantableKeys = keys.filter(canGrant);
  const hasChecklist = keys.length > 1;
  const setPermissions = (permissions) => onChange(setModuleGrants(grants, module, permissions));

  return (
    <Card isDivided>
      <SwitchRow
        icon={ICONS_BY_MODULE[module.key]}
        tone={grantedKeys.length > 0 ? 'primary' : 'neutral'}
        title={t(`modules.${module.key}`)}
        subtitle={
          hasChecklist
            ? t('roles.grantedCount', { granted: grantedKeys.length, total: keys.length })
            : t(`permissions.${keys[0]}`)
        }
        isChecked={grantedKeys.length > 0 && grantedKeys.length >= grantableKeys.length}
        isDisabled={isReadOnly || grantableKeys.length === 0}
        onChange={(isChecked) => setPermissions(isChecked ? grantableKeys : [])}
      />
      {hasChecklist &&
        module.permissions.map(({ key, sides }) => (
          <CheckRow
            key={key}
            title={t(`permissions.${key}`)}
            subtitle={describeSides(sides, t)}
            isChecked={grantedKeys.includes(key)}
            isDisabled={isReadOnly || !canGrant(key)}
            onChange={(isChecked) => setPermissions(toggleItem(grantedKeys, key, isChecked))}
          />
        ))}
    </Card>
  );
}

/** A role's grants, bound to `permissions`, with a card for each of the catalogue's `modules`. */
export function PermissionChecklist({ modules, isReadOnly }) {
  const { t } = useTranslation('organisation');
  const { isAdministrator } = useCurrentUser();
  const { value: grants, onChange } = useField('permissions');
  const hasAll = grants.includes(ALL_PERMISSIONS);
  const otherGrants = grants.filter((grant) => grant !== ALL_PERMISSIONS);
  const moduleOrder = Object.keys(ICONS_BY_MODULE);
  const sortedModules = [...modules].sort(
    (left, right) => moduleOrder.indexOf(left.key) - moduleOrder.indexOf(right.key),
  );

  return (
    <Section title={t('roles.permissions')}>
      <FieldError name="permissions" />
      {(isAdministrator || hasAll) && (
        <Card isDivided>
          <SwitchRow
            icon="shield-crown-outline"
            tone={hasAll ? 'warning' : 'neutral'}
            title={t('rolePicker.allPermissions')}
            subtitle={t('roles.allPermissionsHint')}
            isChecked={hasAll}
            isDisabled={isReadOnly}
            onChange={(isOn) => onChange(isOn ? [ALL_PERMISSIONS, ...otherGrants] : otherGrants)}
          />
        </Card>
      )}
      {!hasAll &&
        sortedModules.map((module) => (
          <ModuleCard
            key={module.key}
            module={module}
            grants={grants}
            onChange={onChange}
            isReadOnly={isReadOnly}
          />
        ))}
    </Section>
  );
}
