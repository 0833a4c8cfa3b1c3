import { screen } from '@testing-library/react-native';
import {
  failWith,
  fillField,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
  setConnected,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const renderForm = () => renderWithProviders(Route.AccountApplication, { user: null });

async function submitApplication(mobile) {
  await renderForm();
  await fillField('Name', 'Han Xue');
  await fillField('Company', 'Huadong');
  await fillField('Mobile', mobile);
  await pressControl('radio', 'Dealer');
  await pressButton('Submit');
}

it('confirms the application with the normalised mobile', async () => {
  mockApi('post', '/applications', ({ body }) => ({ mobile: body.mobile }));

  await submitApplication('+86 138-0013-8000');

  expect(await screen.findByText('We will contact you on 13800138000.')).toBeVisible();
});

it('explains a malformed mobile and keeps it', async () => {
  await submitApplication('138-0013');

  expect(await screen.findByText(/Enter 11 digits/)).toBeVisible();
  expect(screen.getByLabelText('Mobile')).toHaveDisplayValue('138-0013');
});

it('keeps the form when the server limits the rate', async () => {
  const params = { retryAfterSeconds: 30 };
  mockApi('post', '/applications', failWith(429, 'rateLimited', { params }));

  await submitApplication('13800138000');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Han Xue');
});

it('disables Submit when offline', async () => {
  await setConnected(false);
  await renderForm();

  expect(await screen.findByRole('button', { name: 'Submit' })).toBeDisabled();
});
