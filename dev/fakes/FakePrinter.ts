import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { noop } from 'es-toolkit';
import { renderText, splitTokens } from './parseEscPos';

export type FakePrinterMode =
  | 'ready'
  | 'paperOut'
  | 'coverOpen'
  | 'paperEndsMidSlip'
  | 'closesMidSlip'
  /** Accepts connections and neither prints nor answers. */
  | 'hanging'
  /** Prints and never answers. */
  | 'noStatusReplies';

interface PrintedSlip {
  bytes: Buffer;
  text: string;
}

const INITIALIZE = '1b40';
const CUT = '1d564200';
const CONFIRMATION_REQUEST = '1d7201';
const HEALTHY_REPLIES = { '100401': 0x16, '100402': 0x12, '100404': 0x12, [CONFIRMATION_REQUEST]: 0x00 };

const REPLIES_BY_MODE: Record<FakePrinterMode, Record<string, number>> = {
  ready: HEALTHY_REPLIES,
  paperEndsMidSlip: HEALTHY_REPLIES,
  closesMidSlip: HEALTHY_REPLIES,
  paperOut: { '100401': 0x1e, '100402': 0x32, '100404': 0x7e },
  coverOpen: { '100401': 0x1e, '100402': 0x16, '100404': 0x12 },
  hanging: {},
  noStatusReplies: {},
};

/** An ESC/POS printer on a free loopback port. */
export class FakePrinter {
  readonly host = '127.0.0.1';
  port = 0;
  mode: FakePrinterMode = 'ready';
  readonly slips: PrintedSlip[] = [];
  connectionCount = 0;
  onSlipStart: () => void = noop;
  onSlip: (slip: PrintedSlip) => void = noop;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.serveConnection(socket));

  /** After `stop`, it listens on the same port again. */
  async start(): Promise<this> {
    await once(this.server.listen(this.port, this.host), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
    return this;
  }

  /** Leaves `port` closed. */
  async stop(): Promise<void> {
    for (const socket of this.sockets) socket.destroy();
    if (this.server.listening) await once(this.server.close(), 'close');
  }

  private serveConnection(socket: Socket): void {
    let received = Buffer.alloc(0);
    const tokens: string[] = [];
    this.connectionCount += 1;
    this.sockets.add(socket);
    socket.on('error', noop).on('close', () => this.sockets.delete(socket));
    socket.on('data', (data) => {
      received = Buffer.concat([received, data]);
      for (const token of splitTokens(received).slice(tokens.length)) {
        tokens.push(token);
        if (token === INITIALIZE) this.startSlip(socket);
        if (token === CUT) this.finishSlip(tokens.slice(tokens.lastIndexOf(INITIALIZE)));
        const reply = REPLIES_BY_MODE[this.mode][token];
        if (reply !== undefined) socket.write(Uint8Array.of(reply));
      }
    });
  }

  private startSlip(socket: Socket): void {
    this.onSlipStart();
    if (this.mode === 'closesMidSlip') socket.destroy();
    if (this.mode === 'paperEndsMidSlip') this.mode = 'paperOut';
  }

  private finishSlip(tokens: string[]): void {
    if (this.mode !== 'ready' && this.mode !== 'noStatusReplies') return;
    const bytes = Buffer.from(tokens.join(''), 'hex');
    const slip = { bytes, text: renderText(bytes) };
    this.slips.push(slip);
    this.onSlip(slip);
  }
}
