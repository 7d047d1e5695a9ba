import { SECOND_MS } from '@wimpel/domain/common/time';
import { createSlipPrinter } from '@wimpel/domain/printing/SlipPrinter';
import { noop } from 'es-toolkit';
import TcpSockets from 'react-native-tcp-socket';

/** Android connects and closes on two shared threads, which unreachable printers would otherwise block for minutes. */
const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;

/** Omits the option `interface`: on Android it binds the whole process to that network and never releases it. */
export const slipPrinter = createSlipPrinter((address) =>
  TcpSockets.createConnection({ ...address, connectTimeout: CONNECT_TIMEOUT_MS }, noop),
);
