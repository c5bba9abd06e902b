import { addParty, COMPOSITION, createTestContext, findTask } from '../../test/factories';
import { buildDocumentRequest, buildRequestQueue, requestDocuments } from './document-requests';
import { saveSettings } from './settings';
import { completeTasks, setWorkflowStatus } from './tasks/edit-tasks';

let context;
let party;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
  party = addParty(context, { mobileNumber: '9876543210', email: 'gst@ajanta.example' });
});

function saveTemplate(template) {
  saveSettings(context, { messageTemplates: { ENGLISH: template } });
}

function openRequest(channel, selectedTaskIds = []) {
  const request = buildDocumentRequest(context, party.id, selectedTaskIds);
  return requestDocuments(context, { request, channel });
}

describe('buildDocumentRequest', () => {
  it('lists the returns due this month in the default template', () => {
    expect(buildDocumentRequest(context, party.id).message.body.split('\n')).toEqual([
      'Dear Ajanta Hardware,',
      'Please send your sales and purchase bills and bank statement for:',
      '- GSTR-1 (Apr 2027), due 11 May 2027',
      '- GSTR-3B (Apr 2027), due 20 May 2027',
      'Thank you.',
    ]);
  });

  it('uses the Hindi default when only the English template is edited', () => {
    saveTemplate('Hello');
    saveSettings(context, { messageLanguage: 'HINDI' });

    expect(buildDocumentRequest(context, party.id).message.body).toMatch(/^नमस्ते Ajanta Hardware,/);
  });

  it('omits a done return', () => {
    saveTemplate('{returns}');
    completeTasks(context, [findTask(context, party, 'GSTR1 2027-04').id]);

    const { message } = buildDocumentRequest(context, party.id);

    expect(message.body).toBe('- GSTR-3B (Apr 2027), due 20 May 2027');
  });

  it('includes a selected return of a later month', () => {
    const selectedTask = findTask(context, party, 'GSTR1 2027-06');

    const { message } = buildDocumentRequest(context, party.id, [selectedTask.id]);

    expect(message.body).toContain('- GSTR-1 (Jun 2027), due 11 Jul 2027');
  });

  it('lists the next return when nothing is due this month', () => {
    saveTemplate('{returns}');
    const compositionParty = addParty(context, COMPOSITION);

    const { message } = buildDocumentRequest(context, compositionParty.id);

    expect(message.body).toBe('- CMP-08 (Apr–Jun 2027), due 18 Jul 2027');
  });

  it('returns the time of the latest earlier request', async () => {
    await openRequest('WHATSAPP');
    context.clock.setNow('2027-05-08T10:00');

    expect(buildDocumentRequest(context, party.id).lastRequestedAt).toBe(
      '2027-05-05T04:30:00.000Z',
    );
  });

  it('returns null for a party without pending tasks', () => {
    const inactiveParty = addParty(context, { active: false });

    expect(buildDocumentRequest(context, inactiveParty.id)).toBeNull();
  });
});

describe('buildRequestQueue after a request to one party at 02:00', () => {
  let otherParty;
  let taskIds;

  beforeEach(async () => {
    otherParty = addParty(context, { name: 'Bharat Textiles' });
    taskIds = [party, otherParty].map((owner) => findTask(context, owner, 'GSTR1 2027-04').id);
    context.clock.setNow('2027-05-06T02:00');
    await openRequest('WHATSAPP', taskIds);
  });

  it('starts after that party on the same day', () => {
    expect(buildRequestQueue(context, [otherParty.id, party.id], taskIds)).toEqual({
      partyIds: [party.id, otherParty.id],
      startIndex: 1,
    });
  });

  it('starts at index 0 on the next day', () => {
    context.clock.setNow('2027-05-07T00:00');

    expect(buildRequestQueue(context, [otherParty.id, party.id], taskIds).startIndex).toBe(0);
  });

  it('starts at index 0 when no other party remains', () => {
    expect(buildRequestQueue(context, [party.id], taskIds).startIndex).toBe(0);
  });
});

describe('requestDocuments', () => {
  it.each([
    ['WHATSAPP', 'whatsapp://send?phone=919876543210&text=Hello'],
    ['SMS', 'sms:+919876543210?body=Hello'],
    [
      'EMAIL',
      'mailto:gst@ajanta.example?subject=Bills%20needed%20for%20your%20GST%20returns&body=Hello',
    ],
  ])('opens the %s link', async (channel, expectedUrl) => {
    saveTemplate('Hello');

    await openRequest(channel);

    expect(context.linkOpener).toMatchObject({ openedUrls: [expectedUrl], sharedTexts: [] });
  });

  it('opens the share sheet when WhatsApp is not installed', async () => {
    saveTemplate('Hello');
    context.linkOpener.unsupportedSchemes = ['whatsapp'];

    await openRequest('WHATSAPP');

    expect(context.linkOpener.sharedTexts).toEqual(['Hello']);
  });

  it('records the request on a listed task', async () => {
    await openRequest('SHARE_SHEET');

    expect(findTask(context, party, 'GSTR3B 2027-04')).toMatchObject({
      workflowStatus: 'WAITING',
      documentsRequestedAt: '2027-05-05T04:30:00.000Z',
    });
  });

  it('leaves an unlisted task unchanged', async () => {
    await openRequest('WHATSAPP');

    expect(findTask(context, party, 'GSTR1 2027-05').workflowStatus).toBe('NOT_STARTED');
  });

  it('records nothing when the share sheet is dismissed', async () => {
    context.linkOpener.isShareDismissed = true;

    await openRequest('SHARE_SHEET');

    expect(findTask(context, party, 'GSTR1 2027-04').documentsRequestedAt).toBeNull();
  });

  it('keeps READY on a task that is not selected', async () => {
    const taskIds = [findTask(context, party, 'GSTR1 2027-04').id];
    setWorkflowStatus(context, { taskIds, workflowStatus: 'READY' });

    await openRequest('WHATSAPP');

    expect(findTask(context, party, 'GSTR1 2027-04').workflowStatus).toBe('READY');
  });

  it('moves a selected READY task to WAITING', async () => {
    const taskIds = [findTask(context, party, 'GSTR1 2027-04').id];
    setWorkflowStatus(context, { taskIds, workflowStatus: 'READY' });

    await openRequest('WHATSAPP', taskIds);

    expect(findTask(context, party, 'GSTR1 2027-04').workflowStatus).toBe('WAITING');
  });
});
