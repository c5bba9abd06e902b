import { listEmails, listMobileNumbers } from './contact-cells';

describe('listMobileNumbers', () => {
  it.each([
    '9876543210.0',
    '9,87,65,43,210',
    '9.876543210E+09',
    '९८७६५४३२१०',
    '9876543210 (Ramesh)',
    '080-23456789 / 98765 43210',
    '0987-654-3210',
  ])('finds one number in %s', (cell) => {
    expect(listMobileNumbers(cell)).toEqual(['9876543210']);
  });

  it.each(['9876543210/9822012345', '98765 43210 98220 12345', '+91 9876543210,\n09822012345'])(
    'finds two numbers in %j',
    (cell) => {
      expect(listMobileNumbers(cell)).toEqual(['9876543210', '9822012345']);
    },
  );

  it.each(['9.87654E+09', '9,19877E+11', '987654321', '98765432101'])(
    'finds none in %s',
    (cell) => {
      expect(listMobileNumbers(cell)).toEqual([]);
    },
  );

  it.each(['080-23456789', '(0712) 2345678', '+91 79 2658 1234'])(
    'does not read the landline number %s as a mobile number',
    (cell) => {
      expect(listMobileNumbers(cell)).toEqual([]);
    },
  );
});

describe('listEmails', () => {
  it.each([
    ['Ravi <ravi@ajanta.example>', ['ravi@ajanta.example']],
    ['mailto:ravi@ajanta.example', ['ravi@ajanta.example']],
    ['a@one.example / b@two.example', ['a@one.example', 'b@two.example']],
    ['ravi k@ajanta.example', ['ravi k@ajanta.example']],
    ['Ajanta@123', []],
  ])('splits %s', (cell, expectedEmails) => {
    expect(listEmails(cell)).toEqual(expectedEmails);
  });
});
