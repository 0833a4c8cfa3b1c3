import { screen } from '@testing-library/react-native';
import { createCredit, createTermChange, renderWithProviders } from '../../../../dev/testing';
import { TermChangeRecordView } from './TermChangeRecordView';

it('shows the reviewer that the limit is below what is outstanding', async () => {
  const process = { state: 'pending', dealerId: 'dealer-1', dealerName: 'Huadong' };
  const record = createTermChange({
    credit: createCredit(),
    availableAfter: '-50000.00',
    excess: '50000.00',
  });
  await renderWithProviders(<TermChangeRecordView process={process} record={record} />);

  expect(await screen.findByText('¥50,000.00 below what is outstanding')).toBeVisible();
});
