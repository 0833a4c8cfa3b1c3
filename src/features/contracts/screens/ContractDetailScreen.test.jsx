import { screen } from '@testing-library/react-native';
import {
  createContract,
  createLinkedOrder,
  mockApi,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

function renderDetail(fields) {
  mockApi('get', '/contracts/:id', createContract(fields));
  return renderWithProviders(Route.ContractDetail, { params: { id: 'contract-1' } });
}

it('shows what a cancelled order was worth at submission', async () => {
  const orders = [createLinkedOrder({ status: 'cancelled', value: '0.00' })];

  await renderDetail({ orders, ordersTotal: '0.00', difference: '1000.00' });

  expect(await screen.findByText('Was ¥1,000.00')).toBeVisible();
});

it('names the reviewer of a pending contract', async () => {
  await renderDetail();

  expect(await screen.findByText('Waiting for Zhang Min.')).toBeVisible();
});
