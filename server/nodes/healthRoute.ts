import type { HealthResponse } from '@wimpel/domain/sync/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/createHttpApp';

export function registerHealthRoute(app: HttpApp, context: ServerContext): void {
  app.get('/health', { config: { access: 'public' } }, async (): Promise<HealthResponse> => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok', nodeId: context.node.id };
  });
}
