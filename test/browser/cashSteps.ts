export async function enterFloat(app, euros) {
  await app.openTab('Cash');
  await app.press('Open shift');
  await app.pressKeys(euros);
  await app.press('Open shift');
}

export async function typeVoucherCode(app, code) {
  await app.press('Voucher');
  await app.choose('Type');
  await app.fill('Voucher code', code);
  await app.press('Continue');
}

export async function fillWithdrawal(app, amount) {
  await app.press('Cash in / out');
  await app.fill('Amount', amount);
  await app.choose('Handed to treasurer');
}

/** Reverses the whole receipt that is on the screen. */
export async function reverseShownReceipt(app, buttonName) {
  await app.press('More');
  await app.press(/^Create reversal receipt/);
  await app.choose('Complaint');
  await app.press(buttonName);
}

export function getPurse(app, amount) {
  return app.getByRole('status', `Expected in your purse ${amount}`);
}
