import { useTranslation } from 'react-i18next';
import { Avatar, Row, Stack, Text, TileGrid } from '../../../design-system';
import { formatYear, joinParts } from '../../../utils';

const QUICK_ACTION_COUNT = 4;
// In order of preference: the user gets the first ones that they are allowed.
const QUICK_ACTIONS = [
  'call',
  'authorise',
  'requestPrice',
  'addNote',
  'recordReceipt',
  'recordInvoice',
  'requestTerms',
  'finance',
];

export function DealerIdentity({ dealer }) {
  const { t } = useTranslation('dealers');
  const year = formatYear(dealer.createdAt);
  return (
    <Row gap="md">
      <Avatar name={dealer.name} tone={dealer.isSuspended ? 'neutral' : undefined} size={56} />
      <Stack gap="xxs" grow>
        <Text variant="subtitle" role="heading">
          {dealer.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinParts(dealer.region, dealer.contactName, t('dealerSince', { year }))}
        </Text>
      </Stack>
    </Row>
  );
}

export function QuickActions({ actions }) {
  const tiles = QUICK_ACTIONS.map((name) => actions[name]).filter((action) => action.onPress);
  return <TileGrid tiles={tiles.slice(0, QUICK_ACTION_COUNT)} />;
}
