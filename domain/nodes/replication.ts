import { z } from 'zod';
import { idSchema } from '../common/schemas';
import { settingSchema } from '../settings/setting';
import { admittedOperationSchema } from '../sync/admitOperations';
import { nodeUrlSchema } from './addresses';
import { deviceContactSchema } from './nodes';

export const MAX_PAGE_CHANGES = 500;
export const MAX_DEVICE_CONTACTS = 200;

/** An entry of one node's change log. `null` is the position before the first one. */
const positionSchema = z.object({ version: z.int().min(1), id: idSchema }).nullable();

/** What the entries of the sender's log between two positions name. */
const changePageSchema = z.object({
  after: positionSchema,
  until: positionSchema,
  hasMore: z.boolean(),
  settings: z.array(settingSchema).max(MAX_PAGE_CHANGES),
  operations: z.array(admittedOperationSchema).max(MAX_PAGE_CHANGES),
});

/** Both the request and the response of `POST /nodes/exchange`. */
export const exchangeMessageSchema = z.object({
  url: nodeUrlSchema,
  /** How far the sender has merged the receiver's log. */
  received: positionSchema,
  page: changePageSchema,
  /** The sender's own changes that follow `page`. */
  backlogCount: z.int32().min(0),
  deviceContacts: z.array(deviceContactSchema).max(MAX_DEVICE_CONTACTS),
});

export type ChangePage = z.infer<typeof changePageSchema>;
export type ExchangeMessage = z.infer<typeof exchangeMessageSchema>;
