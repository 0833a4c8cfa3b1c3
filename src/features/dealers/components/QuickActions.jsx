import { TileGrid } from '../../../design-system';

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

export function QuickActions({ actions }) {
  const tiles = QUICK_ACTIONS.map((name) => actions[name]).filter((action) => action.onPress);
  return <TileGrid tiles={tiles.slice(0, QUICK_ACTION_COUNT)} />;
}
