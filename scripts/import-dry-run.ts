import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import dayjs from 'dayjs';

import { runImportDryRun } from '../dev/import-dry-run';
import {
  INVALID_BACKUP_TITLE,
  InvalidBackupError,
} from '../src/domain/backup/invalid-backup-error';
import { UnreadableSheetError } from '../src/domain/party-sheets/unreadable-sheet-error';
import type { InputFile } from '../src/ports/file-store';

const USAGE = 'Usage: npm run -s import:dry-run -- FILE [--now YYYY-MM-DDTHH:mm]';

function parseArguments(): { filePath: string; now: string } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { now: { type: 'string', default: dayjs().format() } },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);

  // dayjs reads 30 February as a day in March, so the date must format back to itself.
  const date = values.now.slice(0, 10);
  if (!dayjs(values.now).isValid() || dayjs(date).format('YYYY-MM-DD') !== date) {
    throw new Error(`Invalid time: --now=${values.now}\n${USAGE}`);
  }
  return { filePath, now: values.now };
}

async function openInputFile(filePath: string): Promise<InputFile> {
  // npm runs a script in the project root and passes the caller's directory as `INIT_CWD`.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const { size } = await stat(absolutePath);
  return {
    name: path.basename(filePath),
    byteCount: size,
    readBytes: () => readFile(absolutePath),
  };
}

function formatError(error: Error): string {
  if (error instanceof UnreadableSheetError) return error.userMessage;
  if (error instanceof InvalidBackupError) return `${INVALID_BACKUP_TITLE}\n${error.userMessage}`;
  return error.message;
}

async function printReport(): Promise<void> {
  const { filePath, now } = parseArguments();
  const report = await runImportDryRun(await openInputFile(filePath), now);
  console.log(JSON.stringify(report, null, 2));
}

printReport().catch((error: Error) => {
  console.error(formatError(error));
  process.exitCode = 1;
});
