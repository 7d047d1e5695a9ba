import { roleSchema } from '@wimpel/domain/accounts/permissions';
import { idSchema } from '@wimpel/domain/common/schemas';
import { z } from 'zod';
import { HttpError } from '../http/HttpError';

const snapshotPositionSchema = z.object({ section: z.string(), afterId: idSchema });

const cursorSchema = z.object({
  version: z.int().min(0),
  id: idSchema,
  /** Pulls are filtered by role, so other roles need a new snapshot. */
  roles: z.array(roleSchema),
  /** Set while a snapshot has more pages. */
  snapshot: snapshotPositionSchema.nullable(),
});

export type Cursor = z.infer<typeof cursorSchema>;
export type SnapshotPosition = z.infer<typeof snapshotPositionSchema>;

export function createUnknownCursorError(): HttpError {
  return new HttpError(
    'unknownCursor',
    'since is not a current cursor of this node; push, then pull without since',
    'since',
  );
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw createUnknownCursorError();
  }
}
