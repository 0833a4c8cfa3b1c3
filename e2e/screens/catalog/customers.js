import { Route } from '../../../src/routes';
import { findParams } from './builders';

export const customerScreens = [
  { route: Route.CustomerList },
  { route: Route.CustomerDetail, params: findParams('/customers?state=registered') },
  {
    route: Route.CustomerDetail,
    name: 'draft',
    roles: ['salesperson'],
    params: findParams('/customers?state=draft&isSecondTier=false'),
  },
  { route: Route.CustomerForm },
  { route: Route.CustomerForm, name: 'edit', params: findParams('/customers') },
  ...['first', 'secondary'].flatMap((kind) => [
    { route: Route.RegistrationList, name: kind, params: { kind } },
    { route: Route.RegistrationForm, name: kind, params: { kind } },
  ]),
];
