import { fireEvent, screen } from 'expo-router/testing-library';
import { FakeServer } from '../fakes/FakeServer';
import { setUpClubByApi } from '../support/setUpClubByApi';
import { createPhoneAdapters, launchApp, openTab, press, signInAndOpenFestival } from './phoneApp';

it('closes the shift that a payment opened, and shows the difference', async () => {
  const server = new FakeServer();
  const { credentials } = await setUpClubByApi(server);
  launchApp(createPhoneAdapters(server));
  await signInAndOpenFestival(credentials);
  for (const name of ['7', 'Order', /^Beer,/, 'Send & pay', 'Take €4.00', 'Next table']) await press(name);

  await openTab('Cash');
  await press('Close shift');
  fireEvent.changeText(await screen.findByLabelText('Counted'), '3,5');
  await press('Close with €3.50');

  expect(await screen.findByText('Closing report 1')).toBeOnTheScreen();
  expect(screen.getByText('€0.50 short')).toBeOnTheScreen();
});
