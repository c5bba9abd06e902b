import { detectLayouts, type SheetLayout } from '../../domain/party-sheets/layout/sheet-layout';
import {
  BYTES_PER_MEGABYTE,
  MAX_FILE_MEGABYTES,
  type Sheet,
} from '../../domain/party-sheets/sheet';
import {
  UnreadableSheetError,
  type UnreadableSheetReason,
} from '../../domain/party-sheets/unreadable-sheet-error';
import type { InputFile } from '../../ports/file-store';
import { readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';

const SIGNATURE_BYTE_COUNT = 64;
const ZIP_SIGNATURE = /^PK\x03\x04/;
/** The container of both an .xls file and an encrypted .xlsx file. */
const COMPOUND_FILE_SIGNATURE = /^\xD0\xCF\x11\xE0/;
/** The name of the stream that holds an encrypted .xlsx file, in UTF-16. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');

const UNSUPPORTED_SIGNATURES: [RegExp, UnreadableSheetReason][] = [
  [/^%PDF/, 'PDF'],
  [/^(\xEF\xBB\xBF)?[\s[]*\{\s*"/, 'JSON'],
  [/^(\xEF\xBB\xBF)?\s*<(\?xml|!doctype|html|table|meta|envelope)/i, 'UNSUPPORTED_FORMAT'],
  [/^(\x89PNG|\xFF\xD8\xFF|\x1F\x8B|\{\\rtf)/, 'UNSUPPORTED_FORMAT'],
];

export type PartySource = {
  name: string;
  /** One for each sheet that has data, with the likeliest list of parties first. */
  layouts: [SheetLayout, ...SheetLayout[]];
};

function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new UnreadableSheetError('FILE_TOO_LARGE');
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  // ASCII text that is saved as UTF-16 is valid UTF-8, with a zero byte for every letter.
  if (bytes.subarray(0, SIGNATURE_BYTE_COUNT).includes(0)) {
    throw new UnreadableSheetError('NOT_UTF8');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UnreadableSheetError('NOT_UTF8', { cause: error });
  }
}

/** Identifies the format by content, because a forwarded file can lose its name and MIME type. */
async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  if (ZIP_SIGNATURE.test(signature)) return readWorkbook(bytes);
  if (COMPOUND_FILE_SIGNATURE.test(signature)) {
    const isEncrypted = new TextDecoder().decode(bytes).includes(ENCRYPTED_STREAM_NAME);
    throw new UnreadableSheetError(isEncrypted ? 'ENCRYPTED_WORKBOOK' : 'LEGACY_WORKBOOK');
  }
  for (const [pattern, reason] of UNSUPPORTED_SIGNATURES) {
    if (pattern.test(signature)) throw new UnreadableSheetError(reason);
  }
  return [readDelimitedText(decodeUtf8(bytes))];
}

/** Throws `UnreadableSheetError`. */
export async function readPartyFile(file: InputFile): Promise<PartySource> {
  assertWithinSizeLimit(file.byteCount);
  return { name: file.name, layouts: detectLayouts(await readSheets(await file.readBytes())) };
}

/** Throws `UnreadableSheetError`. */
export function readPastedParties(text: string): PartySource {
  assertWithinSizeLimit(text.length);
  return { name: 'Pasted rows', layouts: detectLayouts([readDelimitedText(text)]) };
}
