import { createSlipPrinter } from '@wimpel/domain/printing/SlipPrinter';
import { noop } from 'es-toolkit';
import TcpSockets from 'react-native-tcp-socket';

/** Names the interface, because Android routes through mobile data while the Wi-Fi has no internet. */
export const slipPrinter = createSlipPrinter((address) =>
  TcpSockets.createConnection({ ...address, interface: 'wifi' }, noop),
);
