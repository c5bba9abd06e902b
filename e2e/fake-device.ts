import { expect } from '@playwright/test';

import { clickControl, openScenario } from './preview';

/** The UTC offset of `timezoneId` in `playwright.config.ts`. */
const UTC_OFFSET = '+05:30';

/** Sets the fake clock to `localTime`, such as `2027-02-03T10:00`, and resumes the app. */
export async function resumeApp(page, localTime) {
  await page.evaluate((now) => {
    window.fakes.clock.setNow(now);
    // react-native-web derives `AppState` from this event.
    document.dispatchEvent(new Event('visibilitychange'));
  }, localTime);
}

/** Starts with an empty database at `localTime` and grants both Android permissions. */
export async function installApp(page, localTime) {
  await openScenario(page, 'fresh-install');
  await resumeApp(page, localTime);
  await clickControl(page, 'Allow notifications');
  await clickControl(page, 'Turn on exact timing');
}

/** Returns the pending notification requests, ordered by `fireAt`. */
export function listScheduledRequests(page) {
  return page.evaluate(() => window.fakes.notificationScheduler.listRequests());
}

/**
 * Waits until the earliest pending request fires at `localTime` with `bodyText` in its body,
 * then sets the clock to that time without resuming the app. Returns the request.
 */
export async function deliverNextNotification(page, localTime, bodyText) {
  const getNextRequest = async () => (await listScheduledRequests(page))[0];
  await expect.poll(getNextRequest).toMatchObject({
    fireAt: new Date(localTime + UTC_OFFSET).toISOString(),
    body: expect.stringContaining(bodyText),
  });
  const request = await getNextRequest();
  await page.evaluate((now) => window.fakes.clock.setNow(now), localTime);
  return request;
}

/** Calls `deliverNextNotification`, then resumes the app with the response `action`. */
export async function openNextNotification(page, localTime, bodyText, action = 'OPEN') {
  const request = await deliverNextNotification(page, localTime, bodyText);
  await resumeApp(page, localTime);
  await page.evaluate(
    ({ request, action }) => window.fakes.notificationScheduler.sendResponse(request, action),
    { request, action },
  );
}
