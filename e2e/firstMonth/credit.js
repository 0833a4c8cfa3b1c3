import { expect, getVisibleText, openTab } from '../support';
import { openDealerOverview } from './steps';

/** The row or headline that holds `label` and its figure. */
const getFigure = (page, label) => getVisibleText(page, label).first().locator('../..');

/** Checks the credit on the dealer's Workbench, and its breakdown on the salesperson's Overview. */
export async function expectCredit({ dealer, salesperson }, figures) {
  const { available, notInvoiced = '¥0.00', notYetDue = '¥0.00', overdue = '¥0.00' } = figures;
  await openTab(dealer, 'Workbench');
  await expect(getFigure(dealer, 'Available credit')).toContainText(available);

  await openDealerOverview(salesperson);
  await expect(getFigure(salesperson, 'Available credit')).toContainText(available);
  await expect(getFigure(salesperson, 'Ordered, not invoiced')).toContainText(notInvoiced);
  await expect(getFigure(salesperson, 'Invoiced, not yet due')).toContainText(notYetDue);
  await expect(getFigure(salesperson, 'Overdue')).toContainText(overdue);
}
