import { test } from '@playwright/test';
import { mapValues, medianBy, round } from 'es-toolkit';

import { clickControl, openScenario } from '../preview';
import { measureKeyPress, measureTap } from './measure-input';

const CPU_THROTTLING_RATE = 4;
const TEST_TIMEOUT_MS = 15 * 60_000;
/** One key for each sample, so that no search result comes from the query cache. */
const SEARCH_KEYS = ['m', 'n', 'o', 'p', 'y'];
const SAMPLE_COUNT = SEARCH_KEYS.length;

function getFirstPartyRow(page) {
  return page.locator('[aria-expanded]', { hasText: '1 pending' }).first();
}

async function collapseParty(page) {
  await page.getByRole('button', { expanded: true }).click();
}

async function measureTaskCompletion(page) {
  await getFirstPartyRow(page).click();
  const latency = await measureTap(
    page.getByRole('checkbox'),
    '[role=checkbox][aria-checked=true]',
  );
  await clickControl(page, 'Undo');
  await collapseParty(page);
  return latency;
}

async function measureExpansion(page) {
  const latency = await measureTap(getFirstPartyRow(page), '[role=checkbox]');
  await collapseParty(page);
  return latency;
}

function measureTabSwitch(page, name) {
  return measureTap(page.getByRole('tab', { name }), `[aria-label=${name}][aria-selected=true]`);
}

async function measureSwitchToParties(page) {
  const latency = await measureTabSwitch(page, 'Parties');
  await clickControl(page, 'Dashboard', 'tab');
  return latency;
}

async function measureSwitchToDashboard(page) {
  await clickControl(page, 'Parties', 'tab');
  return measureTabSwitch(page, 'Dashboard');
}

async function measureSearchKeystroke(page, sampleIndex) {
  await clickControl(page, 'Search');
  const latency = await measureKeyPress(
    page,
    SEARCH_KEYS[sampleIndex],
    '[aria-label="Clear search"]',
  );
  await clickControl(page, 'Cancel search');
  return latency;
}

/** Each function starts and ends on the Dashboard, with every party collapsed. */
const INTERACTIONS = {
  'Complete a task': measureTaskCompletion,
  'Expand a party': measureExpansion,
  'Switch to Parties': measureSwitchToParties,
  'Switch to Dashboard': measureSwitchToDashboard,
  'Search keystroke': measureSearchKeystroke,
};

/** Returns the latency samples by interaction name. */
async function measureScenario(browserContext, scenarioName) {
  const page = await browserContext.newPage();
  await openScenario(page, scenarioName);
  const session = await browserContext.newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });

  const samplesByName = mapValues(INTERACTIONS, () => []);
  for (const [name, measureInteraction] of Object.entries(INTERACTIONS)) {
    for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex += 1) {
      samplesByName[name].push(await measureInteraction(page, sampleIndex));
    }
  }
  await page.close();
  return samplesByName;
}

function buildTable(metricName, baselineSamples, scaledSamples) {
  return mapValues(INTERACTIONS, (_measureInteraction, name) => {
    const baselineMs = medianBy(baselineSamples[name], (sample) => sample[metricName]);
    const scaledMs = medianBy(scaledSamples[name], (sample) => sample[metricName]);
    return {
      '30 parties': round(baselineMs),
      '1,000 parties': round(scaledMs),
      ratio: round(scaledMs / baselineMs, 2),
    };
  });
}

test('input latency at 30 and 1,000 parties', async ({ context }) => {
  test.setTimeout(TEST_TIMEOUT_MS);

  const baselineSamples = await measureScenario(context, 'thirty-parties');
  const scaledSamples = await measureScenario(context, 'thousand-parties');

  console.log(`Medians of ${SAMPLE_COUNT} samples in ms, CPU throttled ${CPU_THROTTLING_RATE}x`);
  console.log('From the input to the paint that acknowledges it (target ratio: at most 2)');
  console.table(buildTable('acknowledgementMs', baselineSamples, scaledSamples));
  console.log('From the input to the final content, including animation and debounce delays');
  console.table(buildTable('completionMs', baselineSamples, scaledSamples));
});
