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

/** Runs in the page. Approximates a phone's 200% text setting, which a browser does not have. */
function doubleTextSize() {
  const elements = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
  ]
    .filter((element) => !element.parentElement.closest('[aria-hidden="true"], [role="tablist"]'))
    .filter((element) => getComputedStyle(element).fontFamily.includes('Inter'));
  const keyframes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` };
  });
  // An animation overrides the styles without changing the attributes that React owns.
  return elements.map((element, index) => element.animate(keyframes[index], { fill: 'forwards' }));
}

async function captureScreenshot(page, variantName, stateName) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });
}

async function captureLargeText(page, stateName) {
  const animations = await page.evaluateHandle(doubleTextSize);
  await captureScreenshot(page, 'large-text', stateName);
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

/**
 * Writes `screenshots/<scheme>-<width>/<stateName>.png` for both color schemes and both viewports,
 * and `screenshots/large-text/<stateName>.png`. Fails the test on a serious or critical axe
 * violation in either scheme.
 */
export async function captureState(page, stateName) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await captureScreenshot(page, `${colorScheme}-${viewport.width}`, stateName);
    }
    expect.soft(await listSeriousViolations(page), `${stateName} (${colorScheme})`).toEqual([]);
  }
  await captureLargeText(page, stateName);
}
