import { toInstant, toLocalTime } from '../../../test/notification-factories';
import { getDefaultFireTime, listTimePresets } from './reminder-presets';
import { combineDateAndTime, getNextFireTime } from './reminder-times';

describe('getNextFireTime', () => {
  it.each([
    ['NONE', '2027-01-31T09:59', '2027-01-31T10:00'],
    ['NONE', '2027-01-31T10:00', null],
    ['DAILY', '2027-01-01T00:00', '2027-01-31T10:00'],
    ['DAILY', '2027-01-31T10:00', '2027-02-01T10:00'],
    ['DAILY', '2027-03-14T09:30', '2027-03-14T10:00'],
    ['DAILY', '2027-11-07T10:30', '2027-11-08T10:00'],
    ['WEEKLY', '2027-03-15T08:00', '2027-03-21T10:00'],
    ['MONTHLY', '2027-01-31T10:00', '2027-02-28T10:00'],
    ['MONTHLY', '2027-02-28T10:00', '2027-03-31T10:00'],
    ['MONTHLY', '2028-02-28T10:00', '2028-02-29T10:00'],
  ])('with repeat %s from 31 January, after %s returns %s', (repeat, after, expected) => {
    const reminder = { fireAt: toInstant('2027-01-31T10:00'), repeat, snoozedUntil: null };

    expect(toLocalTime(getNextFireTime(reminder, toInstant(after)))).toBe(expected);
  });

  it.each([
    ['NONE', '2027-05-05T10:05', '2027-05-05T11:05'],
    ['DAILY', '2027-05-05T10:05', '2027-05-05T11:05'],
    ['DAILY', '2027-05-05T11:05', '2027-05-06T10:00'],
  ])('with repeat %s snoozed until 11:05, after %s returns %s', (repeat, after, expected) => {
    const reminder = {
      fireAt: toInstant('2027-05-05T10:00'),
      repeat,
      snoozedUntil: toInstant('2027-05-05T11:05'),
    };

    expect(toLocalTime(getNextFireTime(reminder, toInstant(after)))).toBe(expected);
  });
});

describe('combineDateAndTime', () => {
  it('discards the seconds of time', () => {
    expect(combineDateAndTime('2027-10-25', new Date('2027-05-05T02:00:45'))).toBe(
      toInstant('2027-10-25T02:00:00'),
    );
  });
});

describe('listTimePresets', () => {
  it.each([
    ['2027-05-05T10:00', undefined, ['2027-05-05T18:00', '2027-05-06T10:00']],
    ['2027-05-05T18:00', undefined, ['2027-05-06T10:00']],
    ['2027-05-05T19:00', '2027-05-11', ['2027-05-10T10:00', '2027-05-06T10:00']],
    ['2027-05-09T19:00', '2027-05-11', ['2027-05-10T10:00']],
    ['2027-05-10T19:00', '2027-05-11', ['2027-05-11T10:00']],
  ])('at %s with dueDate %s returns %j', (now, dueDate, expected) => {
    const presets = listTimePresets(toInstant(now), dueDate);

    expect(presets.map(({ value }) => toLocalTime(value))).toEqual(expected);
  });
});

describe('getDefaultFireTime', () => {
  it.each([
    ['2027-05-05T10:10', undefined, '2027-05-05T11:00'],
    ['2027-05-05T10:58', undefined, '2027-05-05T12:00'],
    ['2027-05-05T10:10', '2027-05-11', '2027-05-10T10:00'],
    ['2027-05-12T10:10', '2027-05-11', '2027-05-12T11:00'],
  ])('at %s with dueDate %s returns %s', (now, dueDate, expected) => {
    expect(toLocalTime(getDefaultFireTime(toInstant(now), dueDate))).toBe(expected);
  });
});
