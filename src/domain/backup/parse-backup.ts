import type { Backup } from './backup';
import { InvalidBackupError } from './invalid-backup-error';
import { validateBackup, type ProgressListener } from './validate-backup';

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file that is truncated inside a character fails as JSON, not as UTF-8.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new InvalidBackupError(
      'NOT_UTF8',
      'This is another kind of file, or its text is not saved as UTF-8.',
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const firstCharacter = /\S/.exec(text)?.[0];
    if (firstCharacter === undefined) throw new InvalidBackupError('EMPTY', 'The file is empty.');
    if (firstCharacter === '{') {
      throw new InvalidBackupError('MALFORMED_JSON', 'The file is cut short or damaged.');
    }
    throw new InvalidBackupError('NOT_JSON', 'This is another kind of file.');
  }
}

/** Throws `InvalidBackupError` unless `bytes` is a complete and consistent backup. */
export async function parseBackup(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Backup> {
  return validateBackup(parseJson(decodeText(bytes)), onProgress);
}
