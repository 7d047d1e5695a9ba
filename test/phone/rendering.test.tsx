import { range, uniq } from 'es-toolkit';
import { screen, waitFor } from 'expo-router/testing-library';
import * as cardModule from '@/components/ui/Card';
import * as chipModule from '@/components/ui/Chip';
import * as gridModule from '@/components/ui/Grid';
import * as headerModule from '@/components/ui/Header';
import * as tileModule from '@/components/ui/Tile';
import { FakeServer } from '../fakes/FakeServer';
import { setUpClubByApi } from '../support/setUpClubByApi';
import { launchAppOnDevice, press } from './phoneApp';

const Card = jest.spyOn(cardModule, 'Card');
const Chip = jest.spyOn(chipModule, 'Chip');
const Grid = jest.spyOn(gridModule, 'Grid');
const Header = jest.spyOn(headerModule, 'Header');
const Tile = jest.spyOn(tileModule, 'Tile');

let server, device;

beforeEach(async () => {
  server = new FakeServer();
  device = await (await setUpClubByApi(server)).startDevice();
});

async function openScreen(url) {
  launchAppOnDevice(server, device, url);
  await screen.findAllByText('Live', { includeHiddenElements: true });
}

function clearRenders() {
  for (const component of [Card, Chip, Grid, Header, Tile]) component.mockClear();
}

function listRenderedLabels(component) {
  return uniq(component.mock.calls.map(([props]) => props['aria-label']));
}

describe('a tap on a tile', () => {
  beforeEach(async () => {
    await openScreen('/table/7');
    // A cart's first tap also marks the table as a draft in the table list.
    await press(/^Sausage,/);
    clearRenders();

    await press(/^Beer,/);
    await screen.findByRole('button', { name: 'Cart, 2 items, €7.50' });
  });

  it('renders no other tile', () => {
    expect(listRenderedLabels(Tile)).toEqual([expect.stringMatching(/^Beer,/)]);
  });

  it('renders neither the grid nor the header', () => {
    expect(Grid.mock.calls.length).toBe(0);
    expect(Header.mock.calls.length).toBe(0);
  });
});

describe('a tick on a board of 200 tables', () => {
  beforeEach(async () => {
    for (const tableNo of range(1, 201)) await device.takeOrder(tableNo, [[1, 'Beer']]);
    await device.takeOrder(2, [
      [1, 'Sausage'],
      [1, 'Beer'],
    ]);
    await device.sync();
    await openScreen('/counter');
    clearRenders();
    const pull = jest.spyOn(server.clubs[0], 'pull');

    await press('1× Sausage', 'checkbox');
    await screen.findByRole('checkbox', { name: '1× Sausage', checked: true });
    await waitFor(() => expect(pull).toHaveBeenCalled());
  });

  it('renders no other card', () => {
    expect(listRenderedLabels(Card)).toEqual(['Table 2']);
  });

  it('does not render the filter chips', () => {
    expect(Chip.mock.calls.length).toBe(0);
  });
});
