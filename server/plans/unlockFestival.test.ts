import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { it } from '@/test/support/freeTierTest';

async function getListItem(festival) {
  const { body } = await (await festival.createHttpClient('admin')).get('/festivals');
  return body.find(({ id }) => id === festival.festivalId);
}

async function unlockNewFestival(festival, entitlementId) {
  const http = await festival.createHttpClient('admin');
  const details = { name: 'Weinfest', startDate: '2027-09-01', endDate: '2027-09-01', mode: 'cloud' };
  const { body } = await http.post('/festivals', details);
  return http.put(`/festivals/${body.id}/unlock`, { entitlementId });
}

describe('a ticket', () => {
  it('covers the last minute of day 10', async ({ server, festival }) => {
    await festival.unlockWithPlan('festival_ticket');

    server.clock.setTime('2027-07-19T21:59:00.000Z');

    expect(await getListItem(festival)).toMatchObject({ unlock: 'ticket', ticketExpires: '2027-07-19' });
  });

  it('has ended on day 11', async ({ server, festival }) => {
    await festival.unlockWithPlan('festival_ticket');

    server.clock.setTime('2027-07-19T22:00:00.000Z');

    expect(await getListItem(festival)).toMatchObject({ unlock: 'none', ticketExpires: null });
  });

  it('covers an order of day 10 that arrives on day 11', async ({ server, festival }) => {
    await festival.unlockWithPlan('festival_ticket');
    const takenAtMs = Date.parse('2027-07-19T20:00:00.000Z');
    await festival.bookCompleteOrders(50, takenAtMs);
    server.clock.setTime('2027-07-20T08:00:00.000Z');

    await festival.bookOrder(1, [[1, 'Beer']], takenAtMs);

    expect((await festival.listRows('orders')).filter((row) => row.isOverLimit)).toEqual([]);
  });

  it('that was bought ahead starts on activation', async ({ server, festival }) => {
    const ticket = await festival.buyPlan('festival_ticket');
    server.clock.setTime('2027-09-01T10:00:00.000Z');

    const { body } = await unlockNewFestival(festival, ticket.id);

    expect(body.period).toEqual({ startDate: '2027-09-01', endDate: '2027-09-10' });
  });

  it('covers no second festival', async ({ festival }) => {
    const ticket = await festival.unlockWithPlan('festival_ticket');

    expect((await unlockNewFestival(festival, ticket.id)).body).toMatchObject({ code: 'entitlementUsed' });
  });

  it('follows on from a running ticket', async ({ festival }) => {
    await festival.unlockWithPlan('festival_ticket');

    await festival.unlockWithPlan('festival_ticket');

    expect(await getListItem(festival)).toMatchObject({ ticketExpires: '2027-07-29' });
  });
});

describe('an annual plan', () => {
  it('covers the 10th festival and refuses the 11th', async ({ festival }) => {
    const { id } = await festival.buyPlan('annual_plan');
    await Promise.all(range(9).map(() => unlockNewFestival(festival, id)));

    expect(await unlockNewFestival(festival, id)).toMatchObject({ status: 200 });
    expect((await unlockNewFestival(festival, id)).body).toMatchObject({ code: 'annualLimitReached' });
  });

  it('takes no festival after its year', async ({ server, festival }) => {
    const { id } = await festival.unlockWithPlan('annual_plan');

    server.clock.setTime('2028-07-09T22:00:00.000Z');

    expect((await unlockNewFestival(festival, id)).body).toMatchObject({ code: 'entitlementUsed' });
  });
});

describe('an upgrade', () => {
  it('credits the running ticket and takes over its festival', async ({ festival }) => {
    const ticket = await festival.unlockWithPlan('festival_ticket');

    const plan = await festival.buyPlan('annual_plan_upgrade');

    expect(plan).toMatchObject({ creditedTicketId: ticket.id, period: { endDate: '2028-07-09' } });
    expect(await getListItem(festival)).toMatchObject({ unlock: 'annual' });
  });

  it('credits a ticket only once', async ({ festival }) => {
    await festival.unlockWithPlan('festival_ticket');
    await festival.buyPlan('annual_plan_upgrade');

    await expect(festival.buyPlan('annual_plan_upgrade')).rejects.toMatchObject({ code: 'upgradeUnavailable' });
  });

  it('is honoured if its payment completes after the ticket has ended', async ({ server, festival }) => {
    await festival.unlockWithPlan('festival_ticket');

    server.clock.setTime('2027-07-22T10:00:00.000Z');

    expect(await festival.buyPlan('annual_plan_upgrade')).toMatchObject({ kind: 'annual' });
  });

  it('does not credit last season’s ticket', async ({ server, festival }) => {
    await festival.unlockWithPlan('festival_ticket');

    server.clock.setTime('2028-05-01T10:00:00.000Z');

    await expect(festival.buyPlan('annual_plan_upgrade')).rejects.toMatchObject({ code: 'upgradeUnavailable' });
  });
});
