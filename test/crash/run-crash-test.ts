/**
 * Kills a writing process repeatedly. After each kill, the database must pass `integrity_check` and
 * equal a reference database either before or after the interrupted step.
 */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { hashData, openCrashContext, runStep } from './crash-actions';

const KILL_COUNT = 50;
const MAX_KILL_DELAY_MS = 300;

/** Kills the writer `delayMs` after its first step starts. Returns the interrupted step's index. */
async function runWriterUntilKilled(filePath, firstStepIndex, delayMs) {
  const writerArguments = [
    ...process.execArgv,
    join(__dirname, 'writer.ts'),
    filePath,
    String(firstStepIndex),
  ];
  const writer = spawn(process.execPath, writerArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));

  const [exitCode, signal] = await once(writer, 'close');
  assert.equal(signal, 'SIGKILL', `Writer exited before the kill: exitCode=${exitCode}`);
  return Number(output.trim().split('\n').at(-1));
}

async function verifyDatabaseFile(filePath) {
  using context = await openCrashContext(filePath);
  assert.deepEqual(context.database.values(sql`pragma integrity_check`), [['ok']]);
  return hashData(context);
}

async function runCrashTest(directory) {
  const filePath = join(directory, 'killed.db');
  using reference = await openCrashContext(join(directory, 'reference.db'));
  let nextStepIndex = 0;

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    const delayMs = (killIndex * MAX_KILL_DELAY_MS) / KILL_COUNT;
    const interruptedStepIndex = await runWriterUntilKilled(filePath, nextStepIndex, delayMs);
    const actualHash = await verifyDatabaseFile(filePath);

    for (; nextStepIndex < interruptedStepIndex; nextStepIndex += 1) {
      await runStep(reference, nextStepIndex);
    }
    if (actualHash !== hashData(reference)) {
      await runStep(reference, nextStepIndex);
      nextStepIndex += 1;
    }
    assert.equal(
      actualHash,
      hashData(reference),
      `Partial write: stepIndex=${interruptedStepIndex}`,
    );
  }
  console.log(`The database was intact after ${KILL_COUNT} kills in ${nextStepIndex} steps.`);
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'gst-crash-'));
void runCrashTest(temporaryDirectory).finally(() =>
  rmSync(temporaryDirectory, { recursive: true }),
);
