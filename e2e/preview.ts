import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const COLOR_SCHEMES = ['dark', 'light'];
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 250;
const STARTUP_TIMEOUT_MS = 90_000;

/** Opens `path` with the data of `dev/scenarios/<scenarioName>.ts`. */
export async function openScenario(page, scenarioName, path = '/') {
  page.on('pageerror', (error) => expect.soft(error).toBeUndefined());
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=${scenarioName}`);
  await page.getByRole('heading').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Clicks the control with the accessible name `name`, a whole string or a regular expression. */
export async function clickControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Clicks the control that opens the file chooser, then chooses a file with `content`. */
export async function chooseFile(page, controlName, fileName, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickControl(page, controlName);
  const file = {
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await fileChooser).setFiles(file);
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/**
 * Writes `screenshots/<scheme>-<width>/<stateName>.png` for both color schemes and both viewports,
 * and fails the test on a serious or critical axe violation in either scheme.
 */
export async function captureState(page, stateName) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${colorScheme}-${viewport.width}/${stateName}.png`,
      });
    }
    expect.soft(await listSeriousViolations(page), `${stateName} (${colorScheme})`).toEqual([]);
  }
}
