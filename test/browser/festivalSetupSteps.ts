import { pairWithCloud } from '@wimpel/server/nodes/pairing/pairWithCloud';
import { expect } from './fixtures';
import { readQrCode } from './readQrCode';

// Each step drives a `GermanPhone` and ends on the Admin tab.

const PASSWORD = 'lang-genug';

export async function registerClubWithFestival(admin) {
  await admin.captureScreen('01-sign-in');
  await admin.press('Verein registrieren');
  await admin.fill('Name des Vereins', 'Musikverein Lindach');
  await admin.fill('E-Mail', 'martina@verein.example');
  await admin.fill('Passwort', PASSWORD);
  await admin.press('Registrieren');
  await expect(admin.getText('Leg dein erstes Fest an')).toBeVisible();
  await admin.press('Fest anlegen');
  await admin.fill('Name', 'Maifest');
  await admin.choose(/^Musterkarte/);
  await admin.choose(/^Hybrid/);
  await admin.captureScreen('02-new-festival');
  await admin.press('Fest anlegen');
  await admin.waitUntilOnline();
  await admin.captureScreen('03-first-screen');
  await admin.openTab('Admin');
  await admin.captureScreen('04-admin');
}

export async function enterClubDetails(admin) {
  await admin.press(/^Vereinsdaten/);
  await admin.fill('Straße und Hausnummer', 'Festplatz 1');
  await admin.fill('Postleitzahl', '73527');
  await admin.fill('Ort', 'Lindach');
  await admin.fill('Steuernummer oder USt-IdNr.', '83085/12345');
  await admin.press('Speichern');
}

export async function enableGuestOrdering(admin) {
  await admin.press(/^Module/);
  await admin.getByRole('switch', 'Bestellen per QR').click();
  await admin.captureScreen('05-modules');
  await admin.press('Zurück');
}

export async function addKitchenPrinter(admin, printer) {
  await admin.press(/^Drucker/);
  await admin.press('Drucker hinzufügen');
  await admin.fill('Name', 'Küche');
  await admin.fill('IP-Adresse', `127.0.0.1:${printer.port}`);
  await admin.getByRole('checkbox', 'Speisen').click();
  await admin.press('Speichern');
  await expect(admin.getButton(/^Küche/)).toBeVisible();
  await admin.captureScreen('06-printers');
  await admin.press('Zurück');
}

export async function pairOnSiteNode(admin, nodes) {
  await admin.press(/^Verbindung/);
  await admin.press('Rechner koppeln');
  await admin.fill('Dein Passwort', PASSWORD);
  await admin.press('Code erstellen');
  const code = await admin.getText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await pairWithCloud(nodes.onSite.context, nodes.cloud.url, code);
  await expect(admin.getText('Hybrid')).toBeVisible();
  await admin.captureScreen('07-paired');
  await admin.press('Zurück');
}

/** Returns the scanned join link of each role in `roleNames`. */
export async function createJoinLinks(admin, roleNames) {
  await admin.press(/^Team/);
  await admin.press('Helfer einladen');
  const joinLinks = [];
  for (const roleName of roleNames) {
    await admin.choose(roleName);
    await admin.press('Code erstellen');
    joinLinks.push(await readQrCode(admin.getByRole('img', 'QR-Code zum Beitreten')));
  }
  await admin.captureScreen('08-join-code');
  await admin.press('Zurück');
  await admin.press('Zurück');
  return joinLinks;
}
