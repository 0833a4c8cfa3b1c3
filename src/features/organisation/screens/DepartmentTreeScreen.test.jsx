import { screen } from '@testing-library/react-native';
import {
  createPage,
  fillField,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const DEPARTMENT = {
  id: 'department-1',
  name: 'Sales Division',
  parentId: null,
  depth: 0,
  userCount: 2,
  crmDeptId: 'crm-2',
  crmDeptName: 'South',
};

function renderTree(departments) {
  mockApi('get', '/departments', createPage(departments));
  mockApi('get', '/crm-departments', ({ query }) =>
    query.cursor
      ? createPage([{ id: 'crm-2', name: 'South', code: 'S' }])
      : createPage([{ id: 'crm-1', name: 'South', code: 'S1' }], { nextCursor: 'next' }),
  );
  return renderWithProviders(Route.DepartmentTree);
}

it('tells CRM departments of one name apart, across pages', async () => {
  await renderTree([DEPARTMENT]);

  const name = 'CRM department of Sales Division, South (S)';
  expect(await screen.findByRole('button', { name })).toBeEnabled();
});

it('adds a department under the chosen row', async () => {
  const requests = mockApi('post', '/departments', DEPARTMENT);
  await renderTree([DEPARTMENT]);

  await pressButton('Add a department under Sales Division');
  await fillField('Name', 'North');
  await pressButton('Save');

  await screen.findByText('Department saved');
  expect(requests[0].body).toEqual({ name: 'North', parentId: 'department-1' });
});

it('offers to add the first department', async () => {
  await renderTree([]);

  expect(await screen.findByText('No records yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add department' })).toBeEnabled();
});
