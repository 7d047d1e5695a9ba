import { randomInt, randomUUID } from 'node:crypto';
import { createGuestOrder, priceGuestLines } from '@wimpel/domain/guests/createGuestOrder';
import { createGuestCode } from '@wimpel/domain/guests/guestCodes';
import { GUEST_LIMITS } from '@wimpel/domain/guests/guestLimits';
import type { GuestOrderRequest } from '@wimpel/domain/guests/guestOrderRequest';
import { getSettingsRevision } from '../changes/changeQueries';
import { runFestivalWrite, type FestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import type { FestivalScope } from '../database/tables';
import { getSalesSettings } from '../festivals/salesSettings';
import { HttpError } from '../http/HttpError';
import { writeNodeRecords } from '../sync/writeNodeRecords';
import { getMenus } from './getMenus';
import { countPayableGuestOrders, findOrderState, isGuestCodeReserved } from './guestOrderQueries';
import { isOrderingOpen } from './isOrderingOpen';

async function createUnusedCode(write: FestivalWrite): Promise<string> {
  const { nodeKind, clock } = write.context;
  let code: string;
  do {
    code = createGuestCode(nodeKind, randomInt);
  } while (await isGuestCodeReserved(write, code, clock.now()));
  return code;
}

/** Books the order unless `orderId` exists. A retry succeeds even if the menu has changed or ordering has closed. */
export async function submitGuestOrder(
  context: ServerContext,
  scope: FestivalScope,
  orderId: string,
  request: GuestOrderRequest,
): Promise<void> {
  if (await findOrderState(scope, orderId)) return;

  // These checks run before the transaction, so that they do not hold the lock that the staff's sales need.
  const settingsRevision = await getSettingsRevision(scope);
  const settings = await getSalesSettings(scope, settingsRevision);
  if (!(await isOrderingOpen(context, scope, settings))) {
    throw new HttpError('orderingClosed', `festival ${scope.festivalId} takes no guest orders`);
  }
  const { staffMenu } = await getMenus(scope, settingsRevision);
  const lines = priceGuestLines(request.lines, staffMenu);
  if (!lines) throw new HttpError('menuChanged', 'lines: an article is unavailable or has another price', 'lines');

  await runFestivalWrite(context, scope, async (write) => {
    if (await findOrderState(write, orderId)) return;
    if ((await countPayableGuestOrders(write, context.clock.now())) >= GUEST_LIMITS.unpaidOrders) {
      throw new HttpError(
        'rateLimited',
        `festival ${scope.festivalId} has ${GUEST_LIMITS.unpaidOrders} unpaid guest orders`,
      );
    }
    const guestCode = await createUnusedCode(write);
    const order = createGuestOrder({ id: orderId, guestCode, tableNo: request.tableNo, lines }, randomUUID);
    await writeNodeRecords(write, [order]);
  });
}
