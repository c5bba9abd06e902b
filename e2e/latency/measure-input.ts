import { withTimeout } from 'es-toolkit';

/** The content counts as final when it has not changed for this long. */
const IDLE_DURATION_MS = 1000;
const MEASUREMENT_TIMEOUT_MS = 20_000;

/** Runs in the page. The result's `latency` resolves once the next input has had its effect. */
function observeNextInput({ selector, idleDurationMs }) {
  const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));
  // A task that is posted during a frame runs after that frame is painted.
  const getPaintTime = () =>
    scheduler.postTask(() => performance.now(), { priority: 'user-blocking' });

  async function measureLatency() {
    const inputEvent = await new Promise((resolve) => {
      addEventListener('pointerup', resolve, { capture: true, once: true });
      addEventListener('keydown', resolve, { capture: true, once: true });
    });

    let lastChangeTime = inputEvent.timeStamp;
    const contentObserver = new MutationObserver(async () => {
      await waitForFrame();
      lastChangeTime = await getPaintTime();
    });
    contentObserver.observe(document.body, { subtree: true, childList: true, characterData: true });

    do await waitForFrame();
    while (!document.querySelector(selector));
    const acknowledgementTime = await getPaintTime();
    lastChangeTime = acknowledgementTime;

    do await waitForFrame();
    while ((await getPaintTime()) - lastChangeTime < idleDurationMs);
    contentObserver.disconnect();

    return {
      acknowledgementMs: acknowledgementTime - inputEvent.timeStamp,
      completionMs: lastChangeTime - inputEvent.timeStamp,
    };
  }

  if (document.querySelector(selector)) {
    throw new Error(`The selector matches before the input: selector=${selector}`);
  }
  return { latency: measureLatency() };
}

/**
 * Returns the time from the event that `sendInput` causes to the first paint in which the CSS
 * `selector` matches (`acknowledgementMs`), and to the last paint of new content (`completionMs`).
 */
async function measureInput(page, selector, sendInput) {
  const options = { selector, idleDurationMs: IDLE_DURATION_MS };
  // Lets the work that the previous action started finish first.
  await page.waitForTimeout(IDLE_DURATION_MS);
  const observation = await page.evaluateHandle(observeNextInput, options);
  await sendInput();
  return withTimeout(() => observation.evaluate(({ latency }) => latency), MEASUREMENT_TIMEOUT_MS);
}

/** Taps by coordinates, because the checks of `locator.tap` would run on the measured thread. */
export async function measureTap(locator, selector) {
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  return measureInput(page, selector, () => page.touchscreen.tap(x + width / 2, y + height / 2));
}

export function measureKeyPress(page, key, selector) {
  return measureInput(page, selector, () => page.keyboard.press(key));
}
