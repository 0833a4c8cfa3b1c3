import { useTranslation } from 'react-i18next';
import { Card, ListRow, Meter, Row, Stack, Text } from '../../../design-system';
import { useRouteLink } from '../../../hooks';
import { Route } from '../../../routes';

const STEPS = {
  roles: { icon: 'shield-account-outline', route: Route.RoleList },
  users: { icon: 'account-multiple-outline', route: Route.UserList },
  products: { icon: 'shape-outline', route: Route.ProductList },
  dealers: { icon: 'storefront-outline', route: Route.DealerList },
};

/** What an administrator still has to enter on a new installation. */
export function SetupChecklist({ steps }) {
  const { t } = useTranslation('workbench');
  const linkTo = useRouteLink();
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <Card>
      <Row>
        <Text variant="heading" role="heading" grow>
          {t('setup.title')}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('setup.progress', { doneCount, stepCount: steps.length })}
        </Text>
      </Row>
      <Meter segments={[{ value: doneCount }]} total={steps.length} />
      <Stack gap="none">
        {steps.map(({ step, isDone }) => (
          <ListRow
            key={step}
            icon={isDone ? 'check' : STEPS[step].icon}
            tone={isDone ? 'success' : 'primary'}
            title={t(`setup.${step}`)}
            titleTone={isDone ? 'secondary' : undefined}
            subtitle={isDone ? t('actions.done') : t(`setup.${step}Hint`)}
            onPress={linkTo(STEPS[step].route)}
          />
        ))}
      </Stack>
    </Card>
  );
}
