import QRCode from 'qrcode';

/** Shows the operator of an on-site node how phones connect to it. */
export async function printNodeAddress(url: string): Promise<void> {
  const qrCode = await QRCode.toString(url, { type: 'terminal', small: true });
  console.log(
    `\nWimpel is running at ${url}\nIn the app, choose "Connect to on-site computer" and scan this code:\n\n${qrCode}`,
  );
}
