import { expect, test } from '../browser/fixtures';
import { readQrCode } from '../browser/readQrCode';

test('a new club gets from Register to a volunteer’s first order on a second device', async ({ openApp }) => {
  const organiser = await openApp();
  const volunteer = await openApp();

  await test.step('the organiser registers and creates a festival with one article', async () => {
    await organiser.press('Register your club');
    await organiser.fill('Club name', 'Musikverein');
    await organiser.fill('E-mail', 'anna@club.example');
    await organiser.fill('Password', 'long-enough');
    await organiser.press('Register');
    await expect(organiser.getText('Create your first festival')).toBeVisible();
    await organiser.press('Create festival');
    await organiser.fill('Name', 'Maifest');
    await organiser.press('Create festival');
    await organiser.press('Add article');
    await organiser.fill('Name', 'Bratwurst');
    await organiser.fill('Price', '3,50 €');
    await organiser.choose('Food');
    await organiser.press('Save');
  });

  const scannedText = await test.step('the organiser shows the QR code for waiters', async () => {
    await organiser.openTab('Admin');
    await organiser.press('Team Only you so far');
    await organiser.press('Invite helpers');
    await organiser.press('Create code');
    return readQrCode(organiser.getByRole('img', 'QR code for joining'));
  });

  await test.step('the volunteer joins with one scan, a name and one tap', async () => {
    await volunteer.press('Join as a helper');
    await volunteer.scanCode(scannedText);
    await expect(volunteer.getByRole('textbox', 'Your name')).toBeFocused();
    await volunteer.page.keyboard.type('Resi');
    await volunteer.press('Join');
    await expect(volunteer.getByRole('heading', 'Tables')).toBeVisible();
    await expect(organiser.getText('1 helper has joined')).toBeVisible();
  });

  await test.step('the volunteer’s first order reaches the counter', async () => {
    await volunteer.sendOrder(7, [[2, 'Bratwurst']]);
    await organiser.press('Back');
    await organiser.press('Back');
    await organiser.openTab('Counter');
    await expect(organiser.getByRole('checkbox', '2× Bratwurst')).toBeVisible();
    await expect(organiser.getBoardCard(7)).toContainText('Resi');
  });
});
