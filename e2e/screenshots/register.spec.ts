import { expect, test } from '@playwright/test';

import { captureState, clickControl, openScenario } from '../preview';

test('filing register', async ({ page }) => {
  await openScenario(page, 'practice', '/register');
  await expect(page.getByText('Coastal Freight Co')).toBeInViewport({ ratio: 1 });
  await captureState(page, 'register-filled');

  await clickControl(page, 'CMP-08', 'radio');
  await captureState(page, 'register-quarterly');

  await clickControl(page, 'GSTR-4', 'radio');
  await captureState(page, 'register-annual');

  await clickControl(page, 'Previous year');
  await clickControl(page, 'Previous year');
  await captureState(page, 'register-empty-year');
});
