const LONGEST_AMOUNT = '99999999.99';
const LONGEST_COMPANY_NAME = 'Huadong Industrial Automation Trading Co';
const AMOUNT_PATTERN = /^\d+\.\d\d$/;
const COMPANY_KEYS = ['dealerName', 'customerName', 'company'];

function lengthenValue(key, value) {
  if (typeof value !== 'string') {
    return value;
  }
  if (AMOUNT_PATTERN.test(value) && !/percent/i.test(key)) {
    return LONGEST_AMOUNT;
  }
  const isCompanyName = COMPANY_KEYS.includes(key) || (key === 'name' && 'taxId' in this);
  return isCompanyName ? LONGEST_COMPANY_NAME : value;
}

/** Replaces each amount and company name in the API's answers with the longest that must fit. */
export function interceptWithLongestValues(page) {
  return page.route('**/api/**', async (route) => {
    const response = await route.fetch();
    const text = await response.text();
    const isJson = text && response.headers()['content-type'].includes('json');
    await route.fulfill({ response, json: isJson ? JSON.parse(text, lengthenValue) : undefined });
  });
}
