import { createI18n } from '@/locales/i18n';
import { getAs } from './cashActions';

export const ENGLISH_WORDING = { t: createI18n('en').t, language: 'en', getUserName: String };

export async function getReport(festival, path = 'overview') {
  const { status, body } = await getAs(festival, 'admin', `/reports/${path}`);
  if (status !== 200) throw new Error(`report ${path} returned status ${status}`);
  return body;
}

/** Books an order that the cashier takes and settles at `timestamp`, and returns the receipt. */
export async function bookSale(festival, timestamp, lines, overrides) {
  const register = festival.createRegister('cashier');
  const timeMs = Date.parse(timestamp);
  const records = register.payOrder(timeMs, register.takeOrder(timeMs, 1, lines), overrides);
  await festival.bookRegisters(register);
  return records.at(-1);
}
