import { test } from '@playwright/test';

import { captureState, clickControl, openScenario } from '../preview';

async function openProfile(page, scenarioName, partyName) {
  await openScenario(page, scenarioName, '/parties');
  await page.getByLabel('Search name or GSTIN').fill(partyName);
  await clickControl(page, new RegExp(`^${partyName}`));
}

async function openNewPartyForm(page) {
  await openScenario(page, 'party-variants', '/party/new');
  await page.getByLabel('Name').fill('Malabar Tiles');
}

async function scrollToText(page, text) {
  await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test.describe('Parties', () => {
  test('empty', async ({ page }) => {
    await openScenario(page, 'empty', '/parties');
    await captureState(page, 'parties-empty');
  });

  test('list', async ({ page }) => {
    await openScenario(page, 'practice', '/parties');
    await captureState(page, 'parties-list');
    await clickControl(page, 'More actions');
    await captureState(page, 'parties-menu');
    await clickControl(page, 'Close sheet');
    await page.getByLabel('Search name or GSTIN').fill('Kankan');
    await captureState(page, 'parties-no-match');
  });

  test('empty filter', async ({ page }) => {
    await openScenario(page, 'gstr4-off', '/parties');
    await clickControl(page, 'Inactive 0', 'radio');
    await captureState(page, 'parties-empty-filter');
  });

  test('unusual names', async ({ page }) => {
    await openScenario(page, 'party-variants', '/parties');
    await captureState(page, 'parties-unusual-names');
  });

  test('GSTR-4 prompt', async ({ page }) => {
    await openScenario(page, 'gstr4-off');
    await page.getByText('GSTR-4 is off for 3 parties').waitFor();
    await captureState(page, 'dashboard-gstr4-prompt');
  });
});

test.describe('Party form', () => {
  test('new', async ({ page }) => {
    await openScenario(page, 'empty', '/party/new');
    await captureState(page, 'party-form-new');
    await page.getByLabel('Name').fill('Malabar Tiles');
    await clickControl(page, 'Composition', 'radio');
    await captureState(page, 'party-form-composition');
    await clickControl(page, 'Other', 'radio');
    await captureState(page, 'party-form-other');
  });

  test('quarterly', async ({ page }) => {
    await openNewPartyForm(page);
    await page.getByLabel('GSTIN (optional)').fill('32AAWFM1876E1Z1');
    await clickControl(page, /^Files quarterly/, 'switch');
    await captureState(page, 'party-form-quarterly');
    await clickControl(page, /^More returns/);
    await clickControl(page, /^GSTR-9 /, 'switch');
    await captureState(page, 'party-form-more-returns');
  });

  test('errors', async ({ page }) => {
    await openNewPartyForm(page);
    await clickControl(page, /^Files quarterly/, 'switch');
    await clickControl(page, 'Save');
    await captureState(page, 'party-form-state-picker');
    await clickControl(page, 'Close sheet');
    await page.getByLabel('Name').fill('');
    await page.getByLabel('GSTIN (optional)').fill('AAWFM1876E');
    await page.getByLabel('Mobile (optional)').fill('98765');
    await page.getByLabel('Email (optional)').fill('malabar');
    await clickControl(page, 'Save');
    await captureState(page, 'party-form-errors');
    await page.getByLabel('Name').fill('Malabar Tiles '.repeat(6));
    await page.getByLabel('GSTIN (optional)').fill('32AAWFM1876E122');
    await captureState(page, 'party-form-format-errors');
    await page.getByLabel('Notes').fill('Sends bills late. '.repeat(120));
    await scrollToText(page, 'Email should look like');
    await captureState(page, 'party-form-contact-errors');
  });

  test('warnings', async ({ page }) => {
    await openNewPartyForm(page);
    await page.getByLabel('GSTIN (optional)').fill('27ABCDE1234F1Z5');
    await captureState(page, 'party-form-check-character-warning');
    await page.getByLabel('GSTIN (optional)').fill('45ABCDE1234F1Z5');
    await captureState(page, 'party-form-state-code-warning');
    await page.getByLabel('GSTIN (optional)').fill('29AAOFK6215B1ZD');
    await captureState(page, 'party-form-duplicate-warning');
  });

  test('backlog', async ({ page }) => {
    await openNewPartyForm(page);
    await clickControl(page, /^Earlier returns still unfiled/);
    await clickControl(page, /^GSTR-1 for Dec 2026/, 'checkbox');
    await clickControl(page, /^GSTR-3B for Nov 2026/, 'checkbox');
    await captureState(page, 'party-form-backlog');
  });

  test('discard prompt', async ({ page }) => {
    await openNewPartyForm(page);
    await clickControl(page, 'Close');
    await captureState(page, 'party-form-discard-prompt');
  });

  test('save failure', async ({ page }) => {
    await openNewPartyForm(page);
    await page.evaluate(() => window.fakes.sqlite.failWrites());
    await clickControl(page, 'Save');
    await captureState(page, 'party-form-save-failure');
  });

  test('type change', async ({ page }) => {
    await openProfile(page, 'practice', 'Kaveri Medicals');
    await clickControl(page, 'Edit');
    await captureState(page, 'party-form-edit');
    await clickControl(page, 'Composition', 'radio');
    await clickControl(page, 'Save');
    await captureState(page, 'party-form-type-change');
    await clickControl(page, /^I picked the wrong type/, 'radio');
    await captureState(page, 'party-form-type-correction');
    await clickControl(page, 'Change start month');
    await captureState(page, 'party-form-start-month');
  });

  test('replaced change', async ({ page }) => {
    await openProfile(page, 'party-variants', 'Kaveri Medicals');
    await clickControl(page, 'Edit');
    await captureState(page, 'party-form-future-change');
    await page.getByLabel('GSTIN (optional)').fill('');
    await clickControl(page, /^State/);
    await captureState(page, 'party-form-clear-state');
    await clickControl(page, 'Close sheet');
    await clickControl(page, 'Regular', 'radio');
    await clickControl(page, /^Files quarterly/, 'switch');
    await clickControl(page, 'Save');
    await captureState(page, 'party-form-replaced-change');
  });
});

test.describe('Party profile', () => {
  test('Regular', async ({ page }) => {
    await openProfile(page, 'practice', 'Konkan Spice Traders');
    await captureState(page, 'party-profile-regular');
    await clickControl(page, /^Done \d/, 'radio');
    await clickControl(page, /^Notes/);
    await captureState(page, 'party-profile-editing-notes');
    await page.getByRole('textbox', { name: 'Notes' }).fill('Sends bills late. '.repeat(100));
    await page.evaluate(() => window.fakes.sqlite.failWrites());
    await clickControl(page, 'Done');
    await scrollToText(page, 'Not saved yet');
    await captureState(page, 'party-profile-unsaved-notes');
  });

  test('details', async ({ page }) => {
    await openProfile(page, 'party-variants', 'Shree Siddhivinayak');
    await scrollToText(page, 'Tracked since');
    await captureState(page, 'party-profile-details');
  });

  for (const [stateName, scenarioName, partyName] of [
    ['quarterly', 'practice', 'Pearl Opticals'],
    ['composition', 'practice', 'Annapurna Sweets'],
    ['tds', 'practice', 'Nashik Water Works'],
    ['tcs', 'party-variants', 'Bazaar Online'],
    ['isd', 'party-variants', 'Vindhya Head Office'],
    ['long-name', 'party-variants', 'Shree Siddhivinayak'],
  ]) {
    test(stateName, async ({ page }) => {
      await openProfile(page, scenarioName, partyName);
      await captureState(page, `party-profile-${stateName}`);
    });
  }

  test('future change', async ({ page }) => {
    await openProfile(page, 'party-variants', 'Kaveri Medicals');
    await captureState(page, 'party-profile-future-change');
    await clickControl(page, 'Cancel');
    await captureState(page, 'party-profile-cancel-change');
  });

  test('empty sections', async ({ page }) => {
    await openProfile(page, 'party-variants', 'Dormant Ventures');
    await captureState(page, 'party-profile-no-pending');
    await clickControl(page, 'Done 0', 'radio');
    await captureState(page, 'party-profile-no-done');
    await clickControl(page, 'Reminders 0', 'radio');
    await captureState(page, 'party-profile-no-reminders');
  });

  test('reactivation', async ({ page }) => {
    await openProfile(page, 'party-variants', 'Monsoon Umbrellas');
    await captureState(page, 'party-profile-inactive');
    await clickControl(page, 'Activate');
    await clickControl(page, /^GSTR-1 for Oct 2026/, 'checkbox');
    await captureState(page, 'party-profile-reactivation');
  });

  test('confirmations', async ({ page }) => {
    await openProfile(page, 'party-variants', 'Kaveri Medicals');
    await clickControl(page, 'More actions');
    await captureState(page, 'party-profile-menu');
    await clickControl(page, /^Deactivate party/);
    await captureState(page, 'party-profile-deactivation');
    await clickControl(page, 'Close sheet');
    await clickControl(page, 'More actions');
    await clickControl(page, 'Delete party');
    await captureState(page, 'party-profile-delete-confirmation');
  });
});
