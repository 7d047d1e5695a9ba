import { sortBy } from 'es-toolkit';
import { createPeriod } from './activateEntitlement';
import { addToDay } from './calendarDays';
import type { Entitlement, EntitlementDraft, Plan } from './entitlement';

/** A pending payment for an upgrade can complete after its ticket has ended. */
const LATE_PAYMENT_DAY_COUNT = 14;

interface Purchase {
  id: string;
  plan: Plan;
  purchasedAt: string;
  festivalId?: string;
}

export function isTicketUncredited(ticket: Entitlement, entitlements: Entitlement[]): boolean {
  const isCredited = entitlements.some((other) => !other.isArchived && other.creditedTicketId === ticket.id);
  return ticket.kind === 'ticket' && !ticket.isArchived && !isCredited;
}

function findTicketToCredit(entitlements: Entitlement[], today: string, festivalId?: string): Entitlement | undefined {
  const minEndDate = addToDay(today, { days: -LATE_PAYMENT_DAY_COUNT });
  const tickets = entitlements.filter(
    (ticket) => isTicketUncredited(ticket, entitlements) && ticket.period && ticket.period.endDate >= minEndDate,
  );
  const latestFirst = sortBy(tickets, [({ period }) => period?.endDate]).reverse();
  return latestFirst.find(({ festivalIds }) => festivalIds[0] === festivalId) ?? latestFirst[0];
}

/** An upgrade starts at once with its ticket's festival. Returns `null` for one without a ticket to credit. */
export function createEntitlement(
  { id, plan, purchasedAt, festivalId }: Purchase,
  entitlements: Entitlement[],
  today: string,
): EntitlementDraft | null {
  const draft: EntitlementDraft = {
    type: 'entitlement',
    id,
    festivalId: null,
    isArchived: false,
    kind: plan === 'festival_ticket' ? 'ticket' : 'annual',
    purchasedAt,
    period: null,
    festivalIds: [],
    creditedTicketId: null,
  };
  if (plan !== 'annual_plan_upgrade') return draft;

  const ticket = findTicketToCredit(entitlements, today, festivalId);
  if (!ticket) return null;
  return {
    ...draft,
    period: createPeriod('annual', today),
    festivalIds: ticket.festivalIds,
    creditedTicketId: ticket.id,
  };
}
