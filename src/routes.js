/** Route names. A comment lists a route's params; `?` marks an optional one. */
export const Route = {
  SignIn: 'SignIn',
  AccountApplication: 'AccountApplication',
  ChangePassword: 'ChangePassword',
  EditProfile: 'EditProfile',

  Tabs: 'Tabs',
  Workbench: 'Workbench',
  ProcessCentre: 'ProcessCentre',
  Messages: 'Messages',
  Me: 'Me',
  ProcessDetail: 'ProcessDetail', // id

  OrderList: 'OrderList', // dealerId?, status?
  OrderDetail: 'OrderDetail', // id
  OrderForm: 'OrderForm', // id? (a draft), reorderId?, product? (the first line's)
  OrderChangeForm: 'OrderChangeForm', // orderId, sourceProcessId?

  DealerList: 'DealerList', // filter?
  DealerDetail: 'DealerDetail', // id, tab?
  DealerForm: 'DealerForm', // id?, application? ({id, company, name, mobile}; to return to)
  PaymentTermsForm: 'PaymentTermsForm', // dealerId, sourceProcessId?
  MyInfo: 'MyInfo', // tab?

  AuthorisationForm: 'AuthorisationForm', // dealerId
  DealerProductDetail: 'DealerProductDetail', // dealerId, productId
  ExpiringList: 'ExpiringList',
  PriceList: 'PriceList',
  PriceDetail: 'PriceDetail', // id
  PriceForm: 'PriceForm', // kind?, dealerId?, productId?, sourceProcessId?, sourcePriceId?
  ProductList: 'ProductList',
  ProductForm: 'ProductForm', // id?

  CustomerList: 'CustomerList', // dealerId?
  CustomerDetail: 'CustomerDetail', // id
  CustomerForm: 'CustomerForm', // id?, processType? (the review to send again)
  RegistrationList: 'RegistrationList', // kind?, customerId?
  RegistrationForm: 'RegistrationForm', // kind, id?, customerId?, predecessorId?, isReopened?

  ContractList: 'ContractList',
  ContractDetail: 'ContractDetail', // id
  ContractForm: 'ContractForm', // orderId?, sourceProcessId?

  ShipmentList: 'ShipmentList', // orderId?
  ShipmentDetail: 'ShipmentDetail', // id
  ShipmentQueue: 'ShipmentQueue',
  ShipmentForm: 'ShipmentForm', // orderId
  ReturnList: 'ReturnList', // orderId?
  ReturnDetail: 'ReturnDetail', // id
  ReturnForm: 'ReturnForm', // orderId?, sourceProcessId?

  Finance: 'Finance', // segment?, dealerId?
  InvoiceDetail: 'InvoiceDetail', // id
  InvoiceForm: 'InvoiceForm', // dealerId?
  ReceiptDetail: 'ReceiptDetail', // id
  ReceiptForm: 'ReceiptForm', // dealerId?
  AdjustmentForm: 'AdjustmentForm', // dealerId?
  StatementDetail: 'StatementDetail', // id

  UserList: 'UserList', // tab?, role? ({id, name})
  UserDetail: 'UserDetail', // id
  UserForm: 'UserForm', // id?, dealer? ({id, name, contactName}; for a new user)
  ApplicationList: 'ApplicationList',
  ApplicationDetail: 'ApplicationDetail', // id, dealer? ({id, name}; just created for it)
  ApplicationForm: 'ApplicationForm', // id
  RoleList: 'RoleList',
  RoleForm: 'RoleForm', // id?
  DepartmentTree: 'DepartmentTree',
  CrmDepartmentList: 'CrmDepartmentList',
  CrmDepartmentForm: 'CrmDepartmentForm', // id?
};

/** The permission that each route needs. Any signed-in user may open a route that is not listed. */
export const routePermissions = {
  [Route.OrderList]: 'order.read',
  [Route.OrderDetail]: 'order.read',
  [Route.OrderForm]: 'order.create',
  [Route.OrderChangeForm]: 'order.change',

  [Route.DealerList]: 'dealer.read',
  [Route.DealerDetail]: 'dealer.read',
  [Route.DealerForm]: 'dealer.manage',
  [Route.PaymentTermsForm]: 'terms.request',
  [Route.MyInfo]: 'dealer.read',

  [Route.AuthorisationForm]: 'authorisation.manage',
  [Route.DealerProductDetail]: 'price.read',
  [Route.ExpiringList]: 'authorisation.manage',
  [Route.PriceList]: 'price.read',
  [Route.PriceDetail]: 'price.read',
  [Route.PriceForm]: 'price.request',
  [Route.ProductList]: 'product.manage',
  [Route.ProductForm]: 'product.manage',

  [Route.CustomerList]: 'customer.read',
  [Route.CustomerDetail]: 'customer.read',
  [Route.CustomerForm]: 'customer.manage',
  [Route.RegistrationList]: 'customer.read',
  [Route.RegistrationForm]: 'customer.register',

  [Route.ContractList]: 'contract.read',
  [Route.ContractDetail]: 'contract.read',
  [Route.ContractForm]: 'contract.request',

  [Route.ShipmentList]: 'shipment.read',
  [Route.ShipmentDetail]: 'shipment.read',
  [Route.ShipmentQueue]: 'shipment.manage',
  [Route.ShipmentForm]: 'shipment.manage',
  [Route.ReturnList]: 'return.read',
  [Route.ReturnDetail]: 'return.read',
  [Route.ReturnForm]: 'return.request',

  [Route.Finance]: 'finance.read',
  [Route.InvoiceDetail]: 'finance.read',
  [Route.InvoiceForm]: 'finance.record',
  [Route.ReceiptDetail]: 'finance.read',
  [Route.ReceiptForm]: 'finance.record',
  [Route.AdjustmentForm]: 'finance.adjust',
  [Route.StatementDetail]: 'finance.read',

  [Route.UserList]: 'user.manage',
  [Route.UserDetail]: 'user.manage',
  [Route.UserForm]: 'user.manage',
  [Route.ApplicationList]: 'application.review',
  [Route.ApplicationDetail]: 'application.review',
  [Route.ApplicationForm]: 'application.review',
  [Route.RoleList]: 'role.manage',
  [Route.RoleForm]: 'role.manage',
  [Route.DepartmentTree]: 'dept.manage',
  [Route.CrmDepartmentList]: 'dept.manage',
  [Route.CrmDepartmentForm]: 'dept.manage',
};
