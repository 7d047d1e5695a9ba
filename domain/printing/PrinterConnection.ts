import type { PrinterFault } from './slipRecords';

/** What the sockets of `node:net` and react-native-tcp-socket have in common. */
export interface TcpSocket {
  on(event: 'connect' | 'close' | 'error', listener: () => void): unknown;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  write(data: Uint8Array, encoding?: undefined, onWritten?: (error?: Error | null) => void): unknown;
  destroy(): unknown;
}

export type ConnectTcp = (address: { host: string; port: number }) => TcpSocket;

export class PrinterError extends Error {
  override name = 'PrinterError';

  constructor(readonly fault: PrinterFault) {
    super(`print attempt failed with fault ${fault}`);
  }
}

/** Turns a socket's events into promises with timeouts. A closed socket makes each of them throw a `PrinterError`. */
export class PrinterConnection {
  private isConnected = false;
  private isClosed = false;
  private receivedBytes: number[] = [];
  private onChange: (() => void) | null = null;

  constructor(private readonly socket: TcpSocket) {
    socket.on('connect', () => {
      this.isConnected = true;
      this.onChange?.();
    });
    socket.on('data', (data) => {
      if (typeof data !== 'string') this.receivedBytes = Array.from(data);
      this.onChange?.();
    });
    for (const event of ['error', 'close'] as const) {
      socket.on(event, () => {
        this.isClosed = true;
        this.onChange?.();
      });
    }
  }

  async waitUntilConnected(timeoutMs: number): Promise<void> {
    if (!(await this.waitUntil(() => this.isConnected, timeoutMs))) throw new PrinterError('unreachable');
  }

  /** Resolves once the operating system has taken `bytes`, which says nothing about the printer. */
  async writeBytes(bytes: Uint8Array, timeoutMs: number): Promise<void> {
    if (this.isClosed) throw new PrinterError('connectionLost');
    let isWritten = false;
    this.socket.write(bytes, undefined, (error) => {
      isWritten = !error;
      this.onChange?.();
    });
    if (!(await this.waitUntil(() => isWritten, timeoutMs))) throw new PrinterError('noResponse');
  }

  /** Sends `command` and returns the first byte that satisfies `isReply`, or `null` after `timeoutMs`. */
  async requestByte(command: number[], isReply: (byte: number) => boolean, timeoutMs: number): Promise<number | null> {
    if (this.isClosed) throw new PrinterError('connectionLost');
    let reply: number | undefined;
    this.receivedBytes = [];
    this.socket.write(Uint8Array.from(command));
    await this.waitUntil(() => {
      reply = this.receivedBytes.find(isReply);
      return reply !== undefined;
    }, timeoutMs);
    return reply ?? null;
  }

  /** A printer serves one connection at a time, so an idle one would block everyone else. */
  close(): void {
    this.socket.destroy();
  }

  private waitUntil(condition: () => boolean, timeoutMs: number): Promise<boolean> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => resolve(false), timeoutMs);
      this.onChange = (): void => {
        const isMet = condition();
        if (!isMet && !this.isClosed) return;
        clearTimeout(timer);
        this.onChange = null;
        if (isMet) resolve(true);
        else reject(new PrinterError(this.isConnected ? 'connectionLost' : 'unreachable'));
      };
      this.onChange();
    });
  }
}
