import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createTestContext } from '../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../test/render-app';
import { buildWorkbook } from '../../../test/workbooks';
import { selectPartiesByName } from '../../database/sheet-queries';
import { getPartyValues } from '../../domain/parties/party';

const SHEET = `Name,GSTIN,Dealer Type,Password
Kaveri Medicals,27AAPFU0939F1ZV,Regular,Kaveri@2027
Leh Stores,38AAACU5552C1Z,Composition,Leh@2027`;

async function openFile(content) {
  const context = await createTestContext();
  context.fileStore.setNextPickedFile('clients.csv', content);
  await renderApp(context, '/import-parties');
  await pressControl(/Choose a file/);
  return context;
}

async function pasteText(text) {
  const context = await createTestContext();
  await renderApp(context, '/import-parties');
  await pressControl(/Paste rows/);
  await enterText('Rows', text);
  await pressControl('Show preview');
  return context;
}

async function fixGstin() {
  await pressControl(/Leh Stores/);
  await enterText('GSTIN (optional)', '38AAACU5552C1ZG');
  await pressControl('Save row');
}

function listSavedValues(context) {
  return selectPartiesByName(context.database).map(getPartyValues);
}

describe('ImportPartiesScreen', () => {
  it('shows the cause of a row to check', async () => {
    await openFile(SHEET);

    expect(screen.getByText('Row 3: GSTIN has 14 characters')).toBeOnTheScreen();
  });

  it('says when the frequency defaults to monthly', async () => {
    await openFile(SHEET);

    expect(screen.getByText('1 party will file monthly')).toBeOnTheScreen();
  });

  it('adds a row that is fixed after the others were added', async () => {
    const context = await openFile(SHEET);
    await pressControl('Add 1 party');
    await pressControl('Fix now');

    await fixGstin();
    await pressControl('Add 1 party');

    expect(listSavedValues(context)).toMatchObject([
      { name: 'Kaveri Medicals' },
      { gstin: '38AAACU5552C1ZG' },
    ]);
  });

  it('does not save a row without a dealer type', async () => {
    await openFile('Name\nLeh Stores');

    await pressControl(/Leh Stores/);
    await pressControl('Save row');

    expect(screen.getByText('Choose a dealer type')).toBeOnTheScreen();
  });

  it('asks before discarding a fix', async () => {
    await openFile(SHEET);
    await fixGstin();

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('gives pasted names the chosen dealer type', async () => {
    const context = await pasteText('Leh Stores');

    await pressControl(/^Dealer type/);
    await pressControl(/Composition/, 'radio');
    await pressControl('Add 1 party');

    expect(listSavedValues(context)).toMatchObject([{ dealerType: 'COMPOSITION' }]);
  });

  it('returns to pasted text that has no rows', async () => {
    await pasteText('Name, GSTIN');

    await pressControl('Edit the rows');

    expect(screen.getByDisplayValue('Name, GSTIN')).toBeOnTheScreen();
  });

  it('turns GSTR-4 on from the preview', async () => {
    const context = await openFile('Leh Stores,Composition');

    await pressControl(/^Track GSTR-4/, 'switch');
    await pressControl('Add 1 party');

    expect(listSavedValues(context)).toMatchObject([{ optionalReturnTypes: ['GSTR4'] }]);
  });

  it('imports a column that the user maps', async () => {
    const context = await openFile('Name,Type,Memo\nLeh Stores,Regular,Pays late');
    await pressControl('Columns');

    await pressControl(/^Notes/);
    await pressControl(/Memo/, 'radio');
    await pressControl('Show preview');
    await pressControl('Add 1 party');

    expect(listSavedValues(context)).toMatchObject([{ notes: 'Pays late' }]);
  });

  it('shows no password among the column samples', async () => {
    await openFile(SHEET);
    await pressControl('Columns');

    await pressControl(/^Notes/);

    expect(screen.getByRole('radio', { name: /Password/ })).not.toHaveTextContent(/@2027/);
  });

  it('previews another sheet of the workbook', async () => {
    await openFile(
      await buildWorkbook({
        Pune: [['Kaveri Medicals', 'Regular']],
        Leh: [['Leh Stores', 'Regular']],
      }),
    );

    await pressControl('Change sheet');
    await pressControl(/^Sheet/);
    await pressControl(/Leh/, 'radio');
    await pressControl('Show preview');

    expect(screen.getByText('Leh Stores')).toBeOnTheScreen();
  });

  it('keeps the fixes after a failed write', async () => {
    const context = await openFile(SHEET);
    await fixGstin();
    context.sqlite.failWrites();

    await pressControl('Add 2 parties');

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 2 parties' })).toBeEnabled();
  });

  it('says how to save a file that is not UTF-8', async () => {
    await openFile(Uint8Array.of(0x43, 0x61, 0x66, 0xe9));

    expect(screen.getByText(/choose Save As and pick “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('shares the template', async () => {
    const context = await createTestContext();
    await renderApp(context, '/import-parties');

    await pressControl(/Share a blank template/);

    expect(context.fileStore.sharedFiles).toMatchObject([{ name: 'gst-parties-template.xlsx' }]);
  });

  it('mounts at most 60 of 10,000 rows', async () => {
    await openFile(
      range(10_000)
        .map((index) => `Leh Stores ${index},Regular`)
        .join('\n'),
    );

    expect(screen.getAllByText(/^Leh Stores/).length).toBeLessThanOrEqual(60);
  });
});
