import { Route } from '../../../src/routes';
import { findParams, groupScreens, openMenu, pressControl } from './builders';

const CONFIRMED_ORDERS = '/orders?status=confirmed';
const SHIPMENTS_IN_TRANSIT = '/shipments?status=inTransit';
const APPROVED_RETURNS = '/returns?state=approved';

export const orderScreens = [
  { route: Route.OrderList },
  ...['draft', 'overLimitPending', 'confirmed', 'shipped', 'completed'].map((status) => ({
    route: Route.OrderDetail,
    name: status,
    params: findParams(`/orders?status=${status}`),
  })),
  {
    route: Route.OrderDetail,
    name: 'menu',
    roles: ['administrator'],
    params: findParams('/orders?status=shipped'),
    steps: [openMenu],
  },
  ...groupScreens({ route: Route.OrderForm, roles: ['dealer'] }, [
    {},
    { name: 'products', steps: [pressControl(/Add product|Choose products/)] },
    { name: 'draft', params: findParams('/orders?status=draft') },
    { name: 'overLimit', params: findParams('/orders?status=overLimitPending', 'reorderId') },
  ]),
  {
    route: Route.OrderChangeForm,
    roles: ['dealer'],
    params: findParams(CONFIRMED_ORDERS, 'orderId'),
  },

  { route: Route.ContractList },
  { route: Route.ContractDetail, params: findParams('/contracts?state=approved') },
  { route: Route.ContractForm },

  { route: Route.ShipmentList },
  { route: Route.ShipmentDetail, params: findParams(SHIPMENTS_IN_TRANSIT) },
  {
    route: Route.ShipmentDetail,
    name: 'event',
    roles: ['warehouse'],
    params: findParams(SHIPMENTS_IN_TRANSIT),
    steps: [pressControl('Add event')],
  },
  { route: Route.ShipmentQueue },
  { route: Route.ShipmentForm, params: findParams(CONFIRMED_ORDERS, 'orderId') },

  { route: Route.ReturnList },
  ...['pending', 'approved', 'credited'].map((state) => ({
    route: Route.ReturnDetail,
    name: state,
    params: findParams(`/returns?state=${state}`),
  })),
  {
    route: Route.ReturnDetail,
    name: 'receive',
    roles: ['warehouse'],
    params: findParams(APPROVED_RETURNS),
    steps: [pressControl('Receive goods')],
  },
  {
    route: Route.ReturnDetail,
    name: 'photo',
    roles: ['dealer'],
    params: findParams('/returns?state=pending'),
    steps: [pressControl('Enlarge photo')],
  },
  { route: Route.ReturnForm, params: findParams('/returns/orders', 'orderId') },
];
