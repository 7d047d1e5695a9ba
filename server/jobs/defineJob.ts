import { sql } from 'kysely';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';

export interface Job {
  name: string;
  run: (context: ServerContext, payload: unknown) => Promise<void>;
}

export interface EnqueueOptions {
  /** Jobs of one queue run one after another. */
  queueName?: string;
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
  delayMs?: number;
}

export interface EnqueueableJob<Payload> extends Job {
  /** Pass a transaction to commit the job together with the rows that it concerns. */
  enqueue: (db: Database, payload: Payload, options?: EnqueueOptions) => Promise<void>;
}

interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts: number;
  run: (context: ServerContext, payload: Payload) => Promise<void>;
}

export function defineJob<Payload>({
  name,
  payloadSchema,
  maxAttempts,
  run,
}: JobDefinition<Payload>): EnqueueableJob<Payload> {
  return {
    name,
    run: (context, payload) => run(context, payloadSchema.parse(payload)),
    async enqueue(db, payload, { queueName, jobKey, delayMs = 0 } = {}) {
      await sql`select graphile_worker.add_job(
        ${name}, ${JSON.stringify(payload)}::json, queue_name := ${queueName ?? null}, job_key := ${jobKey ?? null},
        max_attempts := ${maxAttempts}, run_at := now() + ${delayMs} * interval '1 millisecond')`.execute(db);
    },
  };
}
