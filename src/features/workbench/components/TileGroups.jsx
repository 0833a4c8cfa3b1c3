import { useTranslation } from 'react-i18next';
import { Card, Text, TileGrid } from '../../../design-system';
import { useCanOpenRoute, useCurrentUser, useRouteLink } from '../../../hooks';
import { listTileGroups } from '../tiles';

export function TileGroups({ badges }) {
  const { t } = useTranslation('workbench');
  const { side } = useCurrentUser();
  const canOpenRoute = useCanOpenRoute();
  const linkTo = useRouteLink();

  return listTileGroups(side, canOpenRoute).map((group) => (
    <Card key={group.key}>
      <Text variant="bodyStrong" role="heading">
        {t(`groups.${group.key}`)}
      </Text>
      <TileGrid
        tiles={group.tiles.map(({ key, icon, badge, route, params }) => ({
          icon,
          tone: group.tone,
          label: t(`tiles.${key}`),
          count: badges?.[badge],
          onPress: linkTo(route, params),
        }))}
      />
    </Card>
  ));
}
