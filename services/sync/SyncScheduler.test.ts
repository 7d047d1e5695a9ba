import { expect, onTestFinished, vi } from 'vitest';
import { it } from '@/test/support/serverTest';

it('gets no orders in the events of a backlog', async ({ server, festival }) => {
  const emit = vi.spyOn(server.context.realtime, 'emit');
  onTestFinished(() => emit.mockRestore());

  await festival.bookCompleteOrders(20);

  expect(emit.mock.calls.map(([, , { name, payload }]) => [name, payload.orders])).toEqual([
    ['backlog:booked', []],
    ['needed:changed', []],
  ]);
});

it('pulls at once when the node has booked a backlog', async ({ festival }) => {
  const connectRealtime = vi.fn(() => ({ resume: vi.fn(), close: vi.fn() }));
  const { scheduler } = (await festival.startDevice('counter', { connectRealtime })).services;
  const requestSync = vi.spyOn(scheduler, 'requestSync').mockReturnValue();
  scheduler.start();
  onTestFinished(() => scheduler.stop());
  requestSync.mockClear();

  connectRealtime.mock.lastCall[0].onEvent({ name: 'backlog:booked', payload: { version: 1, orders: [] } });

  expect(requestSync).toHaveBeenCalledOnce();
});
