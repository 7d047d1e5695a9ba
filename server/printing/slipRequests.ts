import { randomUUID } from 'node:crypto';
import { hasPermission } from '@wimpel/domain/accounts/permissions';
import { toTimestamp } from '@wimpel/domain/common/time';
import { isOpenFailure, type Slip } from '@wimpel/domain/printing/deriveSlip';
import type { PrintRequest, ReprintRequest } from '@wimpel/domain/printing/printProtocol';
import type { DocumentContent, SlipRecord } from '@wimpel/domain/printing/slipRecords';
import type { Member } from '../accounts/authentication';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { getReceiptDetails } from '../receipts/receiptQueries';
import { getSetting } from '../settings/settingQueries';
import { assertCashAccess } from '../shifts/assertCashAccess';
import { getShiftSummary } from '../shifts/shiftQueries';
import { writeNodeRecords } from '../sync/writeNodeRecords';
import { getResponsibility } from './nodeResponsibility';
import { getSlip } from './slipQueries';

function assertAdmin({ userId, roles }: Member, action: string): void {
  if (!hasPermission(roles, 'administer')) {
    throw new HttpError('forbidden', `userId ${userId} needs permission administer to ${action}`);
  }
}

/** Throws 403 unless `member` may read the document, and 404 if it does not exist. */
export async function assertDocumentAccess(member: Member, content: DocumentContent): Promise<void> {
  switch (content.kind) {
    case 'test':
      return assertAdmin(member, 'print a test slip');
    case 'receipt':
      await getReceiptDetails(member, content.receiptId);
      return;
    case 'shiftReport':
      return assertCashAccess(member, (await getShiftSummary(member, content.shiftId)).shift.userId);
  }
}

/** Throws 403 unless `member` is the slip's user or an admin. */
export async function getManagedSlip(write: FestivalWrite, member: Member, id: string): Promise<Slip> {
  const slip = await getSlip(write, id);
  if (slip.userId !== member.userId) assertAdmin(member, 'act on slips of other users');
  return slip;
}

async function writeSlip(
  write: FestivalWrite,
  fields: Omit<SlipRecord, 'type' | 'id' | 'printingNodeId'>,
): Promise<void> {
  const { context, db, clubId } = write;
  const knownSlip = await db
    .selectFrom('slips')
    .select('id')
    .where((builder) => builder.and({ clubId, id: fields.slipId }))
    .executeTakeFirst();
  if (knownSlip) return;

  await getSetting(write, 'printer', fields.printerId, 'printerId');
  const { printingNodeId } = await getResponsibility({ ...context, db }, clubId);
  await writeNodeRecords(write, [{ ...fields, type: 'slip', id: randomUUID(), printingNodeId }]);
}

export function printDocument(write: FestivalWrite, userId: string, request: PrintRequest): Promise<void> {
  const now = toTimestamp(write.context.clock.now());
  return writeSlip(write, { ...request, userId, isCopy: false, requestedAt: now, issuedAt: now });
}

/** Ends the failure notice of `slip`, if it has one. */
export async function resolveSlip(write: FestivalWrite, slip: Slip): Promise<void> {
  if (!isOpenFailure(slip)) return;
  await writeNodeRecords(write, [
    {
      type: 'slipResult',
      id: randomUUID(),
      slipId: slip.id,
      outcome: 'resolved',
      cause: null,
      attempts: 0,
      mayHavePrinted: false,
    },
  ]);
}

/** Queues the content of `slip` as a new slip. It is marked as a copy unless the kitchen certainly never got it. */
export async function reprintSlip(write: FestivalWrite, slip: Slip, request: ReprintRequest): Promise<void> {
  const { userId, issuedAt, content } = slip;
  const requestedAt = toTimestamp(write.context.clock.now());
  await writeSlip(write, {
    ...request,
    userId,
    issuedAt,
    content,
    requestedAt,
    isCopy: slip.isCopy || !isOpenFailure(slip),
  });
  await resolveSlip(write, slip);
}
