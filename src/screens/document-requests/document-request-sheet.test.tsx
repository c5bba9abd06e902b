import { fireEvent, screen } from '@testing-library/react-native';

import { addParty, createTestContext, findTask } from '../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../test/render-app';

const APRIL_GSTR1 = 'GSTR1 2027-04';

let context;
let party;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
  party = addParty(context, { name: 'Ajanta Hardware', mobileNumber: '9876543210' });
});

function openTask(taskParty) {
  return renderApp(context, `/task/${findTask(context, taskParty, APRIL_GSTR1).id}`);
}

function listOpenedParameters(name) {
  return context.linkOpener.openedUrls.map((url) =>
    new URLSearchParams(url.split('?')[1]).get(name),
  );
}

describe('Ask for bills', () => {
  it('shows the time of the request on the task', async () => {
    await openTask(party);

    await pressControl('Ask for bills');
    await pressControl('Open in WhatsApp');

    expect(screen.getByText('Asked for bills today')).toBeOnTheScreen();
  });

  it('uses a template that was edited while the sheet was open', async () => {
    await openTask(party);
    await pressControl('Ask for bills');

    await pressControl('Edit template');
    await enterText('Message', 'Bills please, {party}');
    await pressControl('Save');
    await pressControl('Open in WhatsApp');

    expect(listOpenedParameters('text')).toEqual(['Bills please, Ajanta Hardware']);
  });

  it('opens a message for each selected party that is not skipped', async () => {
    addParty(context, { name: 'Bharat Textiles', mobileNumber: '9876543211' });
    addParty(context, { name: 'Chetak Motors', mobileNumber: '9876543212' });
    await renderApp(context, '/?view=date');
    await pressControl('Select');
    await pressControl(/^Select all 3.*GSTR-1/);
    await pressControl('Message');

    await pressControl('Open in WhatsApp');
    await pressControl('Skip');
    await pressControl('Open in WhatsApp');

    expect(listOpenedParameters('phone')).toEqual(['919876543210', '919876543212']);
  });
});

describe('the template editor', () => {
  it('shows the error of a template in the other language', async () => {
    await renderApp(context, '/message-template');

    await enterText('Message', ' ');
    await pressControl('Hindi', 'radio');
    await pressControl('Save');

    expect(screen.getByText('Write a message, or restore the default')).toBeOnTheScreen();
  });

  it('inserts a placeholder at the cursor', async () => {
    await renderApp(context, '/message-template');
    await enterText('Message', 'Hi , bills please');
    await fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
      nativeEvent: { selection: { start: 3, end: 3 } },
    });

    await pressControl('Insert name');

    expect(screen.getByDisplayValue('Hi {party}, bills please')).toBeOnTheScreen();
  });

  it('restores the default template', async () => {
    await renderApp(context, '/message-template');
    await enterText('Message', 'Bills please');

    await pressControl('Restore default');

    expect(screen.getByDisplayValue(/^Dear \{party\},/)).toBeOnTheScreen();
  });
});

describe('Call', () => {
  it('opens the dialer', async () => {
    await openTask(party);

    await pressControl('Call');

    expect(context.linkOpener.openedUrls).toEqual(['tel:+919876543210']);
  });

  it('offers to add a missing number', async () => {
    await openTask(addParty(context, { mobileNumber: null }));

    await pressControl('Call');

    expect(screen.getByRole('button', { name: 'Add number' })).toBeOnTheScreen();
  });
});
