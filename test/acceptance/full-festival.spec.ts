import { getGuestPagePath } from '@wimpel/domain/guests/guestLinks';
import { FakePrinter } from '@/dev/fakes/FakePrinter';
import * as setup from '../browser/festivalSetupSteps';
import { expect } from '../browser/fixtures';
import { GermanPhone } from '../browser/GermanPhone';
import { test as base } from '../browser/hybridFixtures';
import { readQrCode } from '../browser/readQrCode';
import { parseDsfinvk } from '../support/readExports';

const TEST_TIMEOUT_MS = 600_000;

const test = base.extend({
  nodeOptions: { onSiteOverrides: { fetchCloud: fetch } },
  printer: async ({}, provide) => {
    const printer = await new FakePrinter().start();
    await provide(printer);
    await printer.stop();
  },
});

test('a club runs a whole festival in German on the smallest phone', async ({ openApp, nodes, printer }) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const openPhone = (options) => GermanPhone.open(openApp, options);
  const [admin, waiter, counter, cashier] = await Promise.all([openPhone(), openPhone(), openPhone(), openPhone()]);

  await test.step('the admin registers and sets up', async () => {
    await setup.registerClubWithFestival(admin);
    await setup.enterClubDetails(admin);
    await setup.enableGuestOrdering(admin);
    await setup.addKitchenPrinter(admin, printer);
    await setup.pairOnSiteNode(admin, nodes);
  });

  await test.step('three volunteers join', async () => {
    const [waiterLink, counterLink, cashierLink] = await setup.createJoinLinks(admin, [
      'Bedienung',
      'Ausgabe',
      'Kasse',
    ]);
    await Promise.all([
      waiter.joinTeam(waiterLink, 'Lena'),
      counter.joinTeam(counterLink, 'Jonas'),
      cashier.joinTeam(cashierLink, 'Herbert'),
    ]);
    await waiter.captureScreen('09-tables');
  });

  await test.step('an order is printed, served and paid', async () => {
    await waiter.openTable(7);
    await waiter.addArticles([[2, 'Bier 0,5 l']]);
    await waiter.choose('Speisen');
    await waiter.addArticles([[1, 'Bratwurst']]);
    await waiter.captureScreen('10-order');
    await waiter.press('Senden');
    await expect.poll(() => printer.slips[0]?.text).toContain('1x Bratwurst');
    await expect(counter.getBoardCard(7)).toContainText('Lena');
    await counter.captureScreen('11-counter');
    await counter.deliverTable(7);
    await waiter.openBill(7);
    await waiter.captureScreen('12-bill');
    await waiter.press('11,50 € kassieren');
    await waiter.captureScreen('13-receipt');
    await waiter.press('Nächster Tisch');
  });

  await test.step('a guest orders and pays the cashier', async () => {
    const { clubId, id } = await nodes.cloud.context.db.selectFrom('festivals').selectAll().executeTakeFirstOrThrow();
    const guest = await openPhone({ startUrl: nodes.cloud.url + getGuestPagePath(clubId, id, 3) });
    await guest.press('Eins mehr: Radler 0,5 l');
    await guest.press(/^Zur Bestellung/);
    await guest.press('Bestellen, an der Kasse zahlen');
    const orderCode = await readQrCode(guest.getByRole('img', 'QR-Code deiner Bestellung'));
    await guest.captureScreen('14-guest-code');
    await cashier.openTab('Kasse');
    await cashier.captureScreen('15-cash');
    await cashier.press(/^Gastbestellungen/);
    await expect(cashier.getText(orderCode)).toBeVisible();
    await cashier.press('Code scannen oder tippen');
    await cashier.scanCode(orderCode);
    await cashier.captureScreen('16-guest-payment');
    await cashier.press('4,00 € kassieren');
    await cashier.press('Nächster Gast');
    await cashier.press('Zurück');
    await counter.deliverTable(3);
    await expect(guest.getByRole('heading', 'Ausgegeben')).toBeVisible();
  });

  await test.step('the waiter sells without a network', async () => {
    await waiter.setOffline(true);
    await waiter.openTable(4);
    await waiter.addArticles([[1, 'Bier 0,5 l']]);
    await waiter.press('Kassieren');
    await waiter.captureScreen('17-offline-bill');
    await waiter.press('4,00 € kassieren');
    await waiter.press('Nächster Tisch');
    await waiter.captureScreen('18-offline-tables');
    await waiter.setOffline(false);
    await counter.deliverTable(4);
  });

  await test.step('selling goes on without the on-site node', async () => {
    await nodes.onSite.stop();
    await waiter.openTable(5);
    await waiter.addArticles([[2, 'Radler 0,5 l']]);
    await waiter.press('Kassieren');
    await waiter.press('8,00 € kassieren');
    await waiter.press('Nächster Tisch');
    await counter.deliverTable(5);
  });

  await test.step('both purses match their shifts', async () => {
    await Promise.all([waiter.closeShift('23,50'), cashier.closeShift('4,00')]);
    for (const phone of [waiter, cashier]) await expect(phone.getText('Kasse stimmt')).toBeVisible();
    await waiter.captureScreen('19-shift-report');
  });

  await test.step('the admin closes the festival', async () => {
    await admin.press(/^Start und Abschluss/);
    await expect(admin.getText('Alles erledigt. Du kannst das Fest abschließen.')).toBeVisible();
    await admin.captureScreen('20-checklist');
    await admin.press('Fest abschließen');
    await expect(admin.getText('Das Fest ist abgeschlossen.')).toBeVisible();
    await admin.captureScreen('21-closed');
  });

  await test.step('the export holds every sale', async () => {
    await admin.press('Zu den Berichten');
    await expect(admin.getButton('Exportieren')).toBeEnabled();
    await admin.captureScreen('22-reports');
    await admin.press('Exportieren');
    await admin.press(/^Finanzamt und Buchhaltung/);
    const { cashpointclosing } = parseDsfinvk(await admin.readSharedFile('DSFinV-K exportieren'));
    await admin.captureScreen('23-exports');
    // The register of the guest orders takes no cash.
    expect(cashpointclosing.map((closing) => closing.Z_SE_BARZAHLUNGEN).sort()).toEqual(['0,00', '23,50', '4,00']);
  });
});
