import { SECOND_MS } from '../common/time';
import { encodeEscPos } from './encodeEscPos';
import { PrinterConnection, PrinterError, type ConnectTcp } from './PrinterConnection';
import type { AttemptResult, PrintJob } from './printProtocol';
import type { PrinterFault } from './slipRecords';

export interface SlipPrinter {
  /** Makes one attempt. The node that holds the queue decides about the next one. */
  print: (job: PrintJob) => Promise<AttemptResult>;
}

// Three attempts at a usual slip, and the delays between them, must end within 15 s.
const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;
const STATUS_TIMEOUT_MS = SECOND_MS;
const MIN_PRINT_TIMEOUT_MS = 2.5 * SECOND_MS;
const MAX_PRINT_TIMEOUT_MS = 10 * SECOND_MS;
const PRINT_DURATION_PER_BYTE_MS = 1;

/** `DLE EOT n` is answered at once. Each mask names the bits of the reply that report a fault. */
const STATUS_REQUESTS: { command: number[]; masks: Partial<Record<PrinterFault, number>> }[] = [
  { command: [0x10, 0x04, 2], masks: { coverOpen: 0x04, paperOut: 0x20, printerError: 0x40 } },
  { command: [0x10, 0x04, 4], masks: { paperOut: 0x60 } },
  { command: [0x10, 0x04, 1], masks: { printerError: 0x08 } },
];

/** `GS r 1` is answered only after the preceding data has been processed. */
const CONFIRMATION_REQUEST = [0x1d, 0x72, 0x01];

function isStatusReply(byte: number): boolean {
  return (byte & 0x93) === 0x12;
}

function isConfirmation(byte: number): boolean {
  return (byte & 0x90) === 0;
}

/** Returns whether the printer answered. Throws the fault that it reports. */
async function checkStatus(connection: PrinterConnection): Promise<boolean> {
  for (const { command, masks } of STATUS_REQUESTS) {
    const reply = await connection.requestByte(command, isStatusReply, STATUS_TIMEOUT_MS);
    if (reply === null) return false;
    for (const [fault, mask] of Object.entries(masks)) {
      if (reply & mask) throw new PrinterError(fault as PrinterFault);
    }
  }
  return true;
}

/** Returns whether the printer confirmed `bytes`. */
async function sendSlip(connection: PrinterConnection, bytes: Uint8Array, isAnswering: boolean): Promise<boolean> {
  const timeoutMs = Math.min(MIN_PRINT_TIMEOUT_MS + bytes.length * PRINT_DURATION_PER_BYTE_MS, MAX_PRINT_TIMEOUT_MS);
  await connection.writeBytes(bytes, timeoutMs);
  if (!isAnswering) return false;
  if ((await connection.requestByte(CONFIRMATION_REQUEST, isConfirmation, timeoutMs)) !== null) return true;
  // Paper that ends mid-slip shows only in a second status check.
  await checkStatus(connection);
  return false;
}

/** Prints ESC/POS over TCP. Nodes and relaying devices differ only in `connectTcp`. */
export function createSlipPrinter(connectTcp: ConnectTcp): SlipPrinter {
  return {
    async print({ host, port, statusCheck, blocks, ...format }) {
      const connection = new PrinterConnection(connectTcp({ host, port }));
      let mayHavePrinted = false;
      try {
        const bytes = encodeEscPos(blocks, format);
        await connection.waitUntilConnected(CONNECT_TIMEOUT_MS);
        const isAnswering = statusCheck !== 'none' && (await checkStatus(connection));
        if (!isAnswering && statusCheck === 'required') throw new PrinterError('noResponse');

        mayHavePrinted = true;
        if (await sendSlip(connection, bytes, isAnswering)) return { outcome: 'printed' };
        if (statusCheck === 'required') throw new PrinterError('noResponse');
        return { outcome: 'unconfirmed' };
      } catch (error) {
        return {
          outcome: 'failed',
          cause: error instanceof PrinterError ? error.fault : 'unprintable',
          mayHavePrinted,
        };
      } finally {
        connection.close();
      }
    },
  };
}
