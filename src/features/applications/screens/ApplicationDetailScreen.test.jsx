import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  createApplication,
  createPage,
  createRole,
  createUserWithPassword,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const DECISION = { handledByName: 'Chen Wei', decidedAt: '2027-01-10T03:00:00Z' };

function renderApplication(fields, roles = [createRole()]) {
  mockApi('get', '/applications/:id', createApplication(fields));
  mockApi('get', '/roles', createPage(roles));
  mockApi('get', '/dealers', createPage([]));
  return renderWithProviders(Route.ApplicationDetail, { params: { id: 'application-1' } });
}

async function approveApplication(userFields) {
  const requests = mockApi('post', '/applications/:id/approve', createUserWithPassword(userFields));
  await renderApplication();
  await screen.findByRole('button', { name: 'Roles, Sales' });
  await pressButton('Approve');
  await screen.findByText('Sign-in details');
  return requests;
}

it('approves with the only role that suits the side', async () => {
  const requests = await approveApplication();

  expect(requests[0].body).toEqual({ roleIds: ['role-1'], dealerId: null });
});

it('shares the account and the temporary password', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await approveApplication();

  await pressButton('Share');

  expect(share.mock.calls[0][0].message).toMatch(/lin\.yue\n.*uw4b4h4dpv38/);
});

it('drops the temporary password after Done', async () => {
  await approveApplication();

  await pressButton('Done');

  expect(screen.queryByText('uw4b4h4dpv38')).toBeNull();
});

it('says what to do when a retried approval returns no password', async () => {
  await approveApplication({ temporaryPassword: null });

  expect(screen.getByText("The password can't be shown again")).toBeVisible();
});

it('asks for the dealer of a dealer-side applicant', async () => {
  await renderApplication({ side: 'dealer' }, [createRole({ sides: ['dealer'] })]);
  await screen.findByRole('button', { name: 'Roles, Sales' });

  await pressButton('Approve');

  expect(await screen.findByText('This is required.')).toBeVisible();
});

it('disables Approve when the mobile already has an account', async () => {
  await renderApplication({ isAccountTaken: true });

  expect(await screen.findByText('This mobile already has an account')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

it('shows who rejected an application, and why', async () => {
  await renderApplication({
    ...DECISION,
    state: 'rejected',
    reason: 'Not our dealer',
    allowedActions: [],
  });

  expect(await screen.findByText('Rejected by Chen Wei')).toBeVisible();
  expect(screen.getByText(/Not our dealer/)).toBeVisible();
});

it('lets the approver issue a new temporary password', async () => {
  mockApi('post', '/applications/:id/reset-password', createUserWithPassword());
  await renderApplication({ ...DECISION, state: 'approved', allowedActions: ['reissuePassword'] });

  await pressButton('New temporary password');
  await pressButton('Confirm');

  expect(await screen.findByText('uw4b4h4dpv38')).toBeVisible();
});
