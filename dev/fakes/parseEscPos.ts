import CodepageEncoder, { type Codepage } from '@point-of-sale/codepage-encoder';

/** Written from the ESC/POS reference: the length of each command by its first two bytes. */
const COMMAND_LENGTHS: Record<string, number> = {
  '1004': 3, // DLE EOT: status
  '1b40': 2, // ESC @: initialize
  '1b45': 3, // ESC E: bold
  '1b4d': 3, // ESC M: font
  '1b61': 3, // ESC a: alignment
  '1b74': 3, // ESC t: code page
  '1c2e': 2, // FS .: single-byte characters
  '1d21': 3, // GS !: size
  '1d42': 3, // GS B: inverted
  '1d56': 4, // GS V 66: feed and cut
  '1d72': 3, // GS r: status after the preceding data
};

const COMMAND_PREFIXES = [0x10, 0x1b, 0x1c, 0x1d];
const QR_COMMAND = '1d28';
const QR_HEADER_LENGTH = 5;
const CODE_PAGES: Record<string, Codepage> = { '1b7400': 'cp437', '1b7410': 'windows1252', '1b7413': 'cp858' };

/** Returns the length of the command or character that starts `bytes`, or `Infinity` if that is not known yet. */
function getTokenLength(bytes: Buffer): number {
  if (!COMMAND_PREFIXES.includes(bytes.readUInt8(0))) return 1;
  if (bytes.length < 2) return Infinity;
  const command = bytes.toString('hex', 0, 2);
  if (command !== QR_COMMAND) return COMMAND_LENGTHS[command] ?? 2;
  return bytes.length < QR_HEADER_LENGTH ? Infinity : QR_HEADER_LENGTH + bytes.readUInt16LE(3);
}

/** Splits `bytes` into commands and characters, each in hexadecimal. An incomplete last command is left out. */
export function splitTokens(bytes: Buffer): string[] {
  const tokens: string[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const end = offset + getTokenLength(bytes.subarray(offset));
    if (end <= bytes.length) tokens.push(bytes.toString('hex', offset, end));
    offset = end;
  }
  return tokens;
}

/** Returns the text that `bytes` put on paper. */
export function renderText(bytes: Uint8Array): string {
  let codePoints = CodepageEncoder.getCodepoints('cp437', true);
  let text = '';
  for (const token of splitTokens(Buffer.from(bytes))) {
    const codePage = CODE_PAGES[token];
    if (codePage) codePoints = CodepageEncoder.getCodepoints(codePage, true);
    else if (token === '0a') text += '\n';
    else if (token === '1d286b0300315130') text += '[QR code]';
    else if (token.length === 2) text += String.fromCodePoint(codePoints[parseInt(token, 16)] ?? 0xfffd);
  }
  return text.replace(/ +$/gm, '').trimEnd();
}
