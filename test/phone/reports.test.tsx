import { mergeCosts } from '@wimpel/domain/reports/costs';
import { sumMeasures, TOTAL_MEASURES } from '@wimpel/domain/reports/measures';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AmountChart } from '@/components/reports/AmountChart';
import { formatCsvRows } from '@/services/documents/csv';
import { FakeServer } from '../fakes/FakeServer';
import { setUpClubByApi } from '../support/setUpClubByApi';
import { createPhoneAdapters, launchApp, openTab, signInAndOpenFestival } from './phoneApp';

const TOTALS = sumMeasures(TOTAL_MEASURES, [{ revenueCents: 400, orderCount: 1, billCount: 1 }]);
const RESPONSES = {
  festivals: [],
  'cost-development': [],
  waiting: { categories: [], articles: [] },
  overview: {
    createdAt: '2027-07-10T18:00:00.000Z',
    timeZone: 'Europe/Berlin',
    festivalIds: [],
    unreachableDeviceCount: 0,
    totals: TOTALS,
    costs: mergeCosts([]),
    hours: [{ startAt: '2027-07-10T17:00:00.000Z', businessDay: '2027-07-10', revenueCents: 400, isPeak: true }],
    festivalHours: [],
    articles: [],
    people: [{ ...TOTALS, userId: null }],
  },
};

class FakeReportServer extends FakeServer {
  handleClubRequest(club, route, input) {
    return RESPONSES[route.split('/reports/')[1]] ?? super.handleClubRequest(club, route, input);
  }
}

async function openReports() {
  const server = new FakeReportServer();
  const { credentials } = await setUpClubByApi(server);
  launchApp(createPhoneAdapters(server));
  await signInAndOpenFestival(credentials);
  await openTab('Reports');
  await screen.findByText('Peak 19–20');
}

it('draws the chart once its width is known', async () => {
  await openReports();

  fireEvent(screen.UNSAFE_getByType(AmountChart).children[0], 'layout', { nativeEvent: { layout: { width: 350 } } });

  expect(await screen.findByLabelText('Revenue per hour, Sat 10 Jul')).toBeOnTheScreen();
});

it('formats CSV with the build of csv-stringify that the phone bundles', () => {
  expect(formatCsvRows([['Käse', { unit: 'cents', value: 450 }]])).toBe('Käse;4,50\r\n');
});
