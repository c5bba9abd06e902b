import {
  buildMessage,
  DEFAULT_MESSAGE_TEMPLATES,
  findTemplateWarning,
  omitDefaultTemplates,
} from './message-templates';

const MESSAGE_INPUT = {
  template: '{party}',
  language: 'ENGLISH',
  partyName: 'Ajanta Hardware',
  tasks: [{ returnType: 'CMP08', periodLabel: '2026-Q3', dueDate: '2027-01-18' }],
};

describe('buildMessage', () => {
  it.each([
    ['ENGLISH', '- CMP-08 (Oct–Dec 2026), due 18 Jan 2027'],
    ['HINDI', '- CMP-08 (Oct–Dec 2026), अंतिम तिथि 18 Jan 2027'],
  ])('lists a return in %s', (language, expectedBody) => {
    const { body } = buildMessage({ ...MESSAGE_INPUT, template: '{returns}', language });

    expect(body).toBe(expectedBody);
  });

  it.each(['{returns} Traders', 'A$&B Stores'])('keeps the name %j as text', (partyName) => {
    expect(buildMessage({ ...MESSAGE_INPUT, partyName }).body).toBe(partyName);
  });

  it.each([
    ['{ Party }', 'Ajanta Hardware'],
    ['{party}/{party}', 'Ajanta Hardware/Ajanta Hardware'],
    ['{name}', '{name}'],
  ])('fills the template %j as %j', (template, expectedBody) => {
    expect(buildMessage({ ...MESSAGE_INPUT, template }).body).toBe(expectedBody);
  });
});

describe('findTemplateWarning', () => {
  it.each([
    ['{name}: {returns}', '{name} is sent as typed. Only {party} and {returns} are filled in.'],
    ['Dear {party}', 'Without {returns}, the message lists no returns or due dates.'],
  ])('warns about %j', (template, expectedWarning) => {
    expect(findTemplateWarning(template)).toBe(expectedWarning);
  });

  it.each(['ENGLISH', 'HINDI'])('accepts the %s default', (language) => {
    expect(findTemplateWarning(DEFAULT_MESSAGE_TEMPLATES[language])).toBeUndefined();
  });
});

describe('omitDefaultTemplates', () => {
  it('keeps only edited templates', () => {
    const templates = { ...DEFAULT_MESSAGE_TEMPLATES, HINDI: 'बिल भेजें' };

    expect(omitDefaultTemplates(templates)).toEqual({ HINDI: 'बिल भेजें' });
  });
});
