import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../api';
import { Card, IconButton, NativePicker, Row, spacing, Stack, Text } from '../../../design-system';
import { joinParts } from '../../../utils';

/** `crmOptions` is undefined until the CRM departments have loaded. */
export function DepartmentCard({ department, crmOptions, onMap, onAddChild, onEdit }) {
  const { t } = useTranslation('organisation');
  const isOnline = useIsOnline();
  const { name, parentName, userCount, crmDeptId, crmDeptName } = department;
  const currentOptions = crmDeptId ? [{ value: crmDeptId, label: crmDeptName }] : [];
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="none" style={styles.header}>
        <Stack gap="xxs" grow>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" tone="secondary">
            {joinParts(t('userCount', { count: userCount }), parentName)}
          </Text>
        </Stack>
        <IconButton
          icon="plus"
          label={t('departments.addUnder', { name })}
          onPress={onAddChild}
          isPlain
        />
        <IconButton
          icon="pencil-outline"
          label={t('departments.editNamed', { name })}
          onPress={onEdit}
          isPlain
        />
      </Row>
      <Row>
        <Text variant="captionStrong" tone="secondary" aria-hidden>
          {t('departments.crm')}
        </Text>
        <Stack grow>
          <NativePicker
            label={t('departments.crmOf', { name })}
            options={crmOptions ?? currentOptions}
            value={crmDeptId}
            onChange={onMap}
            placeholder={t('departments.notMapped')}
            isDisabled={!isOnline || !crmOptions}
            isOptional
          />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  header: { marginRight: -spacing.sm },
});
