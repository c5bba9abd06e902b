import { writeSync } from 'node:fs';

import { openCrashContext, runStep } from './crash-actions';

/** Runs steps until the process is killed. Prints the index of each step before it starts. */
async function runSteps(filePath, firstStepIndex) {
  const context = await openCrashContext(filePath);
  for (let stepIndex = firstStepIndex; ; stepIndex += 1) {
    writeSync(process.stdout.fd, `${stepIndex}\n`);
    await runStep(context, stepIndex);
  }
}

void runSteps(process.argv[2], Number(process.argv[3]));
