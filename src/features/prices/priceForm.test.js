import { createPrice } from '../../../dev/testing';
import { getToday, shiftDate } from '../../utils';
import { getPeriodEnd } from './periods';
import { copyPriceValues } from './priceForm';

it('starts the renewal of a price in force on the day after it ends', () => {
  const values = copyPriceValues(createPrice({ daysLeft: 10 }));

  expect(values.validFrom).toBe(shiftDate(getToday(), 11));
});

it('starts the renewal of an expired price today', () => {
  const values = copyPriceValues(createPrice({ status: 'expired', daysLeft: -10 }));

  expect(values).toMatchObject({ validFrom: getToday(), validTo: getPeriodEnd(getToday(), 12) });
});

it('keeps the end date of a rejected request', () => {
  const price = createPrice({ status: 'rejected' });

  expect(copyPriceValues(price)).toMatchObject({ validFrom: getToday(), validTo: price.validTo });
});
