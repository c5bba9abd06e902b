import { screen } from '@testing-library/react-native';

import { addParty, createTestContext, findTask } from '../../../test/factories';
import { enterText, pickDate, pressControl, renderApp } from '../../../test/render-app';
import { saveExtension } from '../../services/extensions/save-extension';

let context;
let party;

beforeEach(async () => {
  context = await createTestContext('2025-10-05T10:00');
  party = addParty(context, { stateCode: '14' });
});

describe('a new extension', () => {
  it('appears in the list after saving', async () => {
    await renderApp(context, '/extensions');

    await pressControl('Add extension');
    await pressControl('Period: Choose');
    await pressControl(/Normally due 20 Oct 2025/, 'radio');
    await pressControl('New due date: Choose');
    await pickDate('2025-10-25');
    await enterText('Notification number (optional)', '17/2025');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /GSTR-3B for Sep 2025/ })).toHaveTextContent(
      /Extended to Sat, 25 Oct 2025.*Notification 17\/2025/,
    );
  });

  it('reports a missing period', async () => {
    await renderApp(context, '/extension/new');

    await pressControl('Save');

    expect(screen.getByText('Choose a period')).toBeOnTheScreen();
  });
});

describe('an existing extension', () => {
  beforeEach(async () => {
    saveExtension(context, {
      extensionId: 'extension-1',
      values: {
        returnType: 'GSTR3B',
        periodLabel: '2025-09',
        extendedDueDate: '2025-10-25',
        scope: { kind: 'STATES', stateCodes: ['14'] },
        notificationNumber: null,
      },
    });
    addParty(context, { name: 'Bharat Textiles', stateCode: null });
    await renderApp(context, '/extensions');
    await pressControl(/GSTR-3B for Sep 2025/);
  });

  it('says how many parties have no state', () => {
    expect(screen.getByText('1 party has no state')).toBeOnTheScreen();
  });

  it('recounts the affected returns when the scope changes', async () => {
    await pressControl('Everyone', 'radio');

    expect(screen.getByText('2 returns get this date')).toBeOnTheScreen();
  });

  it('restores the chosen states after another scope was selected', async () => {
    await pressControl('By party', 'radio');
    await pressControl('By state', 'radio');

    expect(screen.getByRole('button', { name: 'States: Manipur' })).toBeOnTheScreen();
  });

  it('clears a period that the newly chosen return does not have', async () => {
    await pressControl('Return: GSTR-3B');
    await pressControl(/CMP-08/, 'radio');

    expect(screen.getByRole('button', { name: 'Period: Choose' })).toBeOnTheScreen();
  });

  it('stops applying to a party that its new scope leaves out', async () => {
    await pressControl('By party', 'radio');
    await pressControl('Parties: Choose');
    await pressControl(/Bharat Textiles/, 'checkbox');
    await pressControl('Choose 1 party');
    await pressControl('Save');

    expect(findTask(context, party, 'GSTR3B 2025-09').dueDate).toBe('2025-10-20');
  });

  it('asks before discarding an edit', async () => {
    await enterText('Notification number (optional)', '17/2025');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('leaves the list after a confirmed removal', async () => {
    await pressControl('Remove extension');
    await pressControl('Remove');

    expect(screen.getByRole('heading', { name: 'No extensions' })).toBeOnTheScreen();
  });
});
