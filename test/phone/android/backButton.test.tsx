import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { common } from '@/locales/en';
import { FakeServer } from '../../fakes/FakeServer';
import { setUpClubByApi } from '../../support/setUpClubByApi';
import { fill, launchAppOnDevice, press } from '../phoneApp';

async function openScreen(url) {
  const server = new FakeServer();
  const club = await setUpClubByApi(server);
  launchAppOnDevice(server, await club.startDevice(), url);
}

async function openCartSheet() {
  await openScreen('/table/7');
  await press(/^Beer,/);
  await press(/^Cart,/);
  await screen.findByRole('heading', { name: 'Cart' });
}

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('closes a sheet and stays on its screen', async () => {
  await openCartSheet();

  await pressBackButton();

  expect(screen.queryByRole('heading', { name: 'Cart' })).not.toBeOnTheScreen();
  expect(screen).toHavePathname('/table/7');
});

it('leaves the screen once its sheet is closed', async () => {
  await openCartSheet();

  await pressBackButton();
  await pressBackButton();

  expect(screen).toHavePathname('/');
});

it('asks before it discards typed text', async () => {
  await openScreen('/admin/categories/new');
  await fill('Name', 'Cakes');

  await pressBackButton();

  expect(await screen.findByRole('heading', { name: common.discardTitle })).toBeOnTheScreen();
});
