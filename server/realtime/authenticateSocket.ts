import { idSchema } from '@wimpel/domain/common/schemas';
import { z } from 'zod';
import { authenticateUser, authorizeMember } from '../accounts/authentication';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import type { Subscriber } from './createRealtime';

const handshakeSchema = z.object({ token: z.string(), festivalId: idSchema });

export async function authenticateSocket(context: ServerContext, handshake: unknown): Promise<Subscriber> {
  const parsed = handshakeSchema.safeParse(handshake);
  if (!parsed.success) throw new HttpError('unauthorized', 'handshake must contain token and festivalId');

  const user = await authenticateUser(context, parsed.data.token, 'access');
  const { clubId, festivalId, userId } = await authorizeMember(user, parsed.data.festivalId, 'viewFestival');
  return { clubId, festivalId, userId };
}
