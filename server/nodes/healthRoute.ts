import type { HealthResponse } from '@wimpel/domain/nodes/nodes';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/createHttpApp';

export function registerHealthRoute(app: HttpApp, context: ServerContext): void {
  app.get('/health', { config: { access: 'public' } }, async (): Promise<HealthResponse> => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok', nodeId: context.node.id, kind: context.nodeKind };
  });
}
