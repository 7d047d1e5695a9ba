import type { GrantScope } from '@wimpel/domain/accounts/permissions';
import { idSchema } from '@wimpel/domain/common/schemas';
import { admitOperations } from '@wimpel/domain/sync/admitOperations';
import { EMPTY_ACKNOWLEDGEMENT, type PushRequest, type PushResponse } from '@wimpel/domain/sync/protocol';
import { listUserAccess } from '../accounts/accountQueries';
import type { Member } from '../accounts/authentication';
import type { ServerContext } from '../context';
import { deferUnknownRoles } from '../nodes/replicationLag';
import { getAcknowledgement } from './registerQueries';

async function loadAuthorGrants(uploader: Member, push: PushRequest): Promise<Map<string, GrantScope[]>> {
  const otherAuthorIds = push.operations
    .flatMap((operation) => idSchema.safeParse(operation.authorId).data ?? [])
    .filter((authorId) => authorId !== uploader.userId);
  const otherAuthors = otherAuthorIds.length > 0 ? await listUserAccess(uploader, otherAuthorIds) : [];
  return new Map([uploader, ...otherAuthors].map((author) => [author.userId, author.grants]));
}

export async function pushOperations(
  context: ServerContext,
  uploader: Member,
  push: PushRequest,
): Promise<PushResponse> {
  if (push.operations.length === 0)
    return { acknowledged: await getAcknowledgement(uploader, push.registerId), results: [] };

  const grantsByAuthor = await loadAuthorGrants(uploader, push);
  const getGrants = (userId: string): GrantScope[] => grantsByAuthor.get(userId) ?? [];
  const operations = admitOperations(push, {
    festival: uploader.festival,
    uploadedBy: uploader.userId,
    getGrants,
    nowMs: context.clock.now(),
  });
  if (operations.some((operation) => operation.refusal?.code === 'forbidden')) {
    await deferUnknownRoles(context, uploader.clubId, push, getGrants);
  }
  const { resultsById, acknowledgements } = await context.bookingQueue.enqueue(context, uploader, operations);
  return {
    acknowledged: acknowledgements.get(push.registerId) ?? EMPTY_ACKNOWLEDGEMENT,
    results: operations.flatMap((operation) => resultsById.get(operation.id) ?? []),
  };
}
