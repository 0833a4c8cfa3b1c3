import { createDigits } from './factories';

export function submitContract(user, order) {
  return user.api.post('/contracts', {
    orderIds: [order.id],
    no: `HT-${createDigits(8)}`,
    paymentClause: '30% in advance',
  });
}
