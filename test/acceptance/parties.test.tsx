import { screen } from '@testing-library/react-native';

import { selectActiveParties } from '../../src/database/party-queries';
import { createTestContext, listFormattedTasks } from '../factories';
import { enterText, pressControl, renderApp } from '../render-app';

/** Submits the party form on 5 May 2027, and returns the context and the saved parties. */
async function submitNewParty({ dealerType = 'Regular', gstin = '' }) {
  const context = await createTestContext('2027-05-05T10:00');
  await renderApp(context, '/parties');
  await pressControl('Add party');
  await enterText('Name', 'Ajanta Hardware');
  await enterText('GSTIN (optional)', gstin);
  await pressControl(dealerType, 'radio');
  await pressControl('Save');
  return { context, parties: selectActiveParties(context.database) };
}

it('check 2: a Regular party added on 5 May gets the returns for April to March', async () => {
  const { context, parties } = await submitNewParty({ dealerType: 'Regular' });

  const tasks = listFormattedTasks(context, parties[0]);
  expect(tasks).toHaveLength(24);
  expect(tasks.slice(0, 2)).toEqual(['2027-05-11 GSTR1 2027-04', '2027-05-20 GSTR3B 2027-04']);
  expect(tasks.slice(-2)).toEqual(['2028-04-11 GSTR1 2028-03', '2028-04-20 GSTR3B 2028-03']);
  expect(screen.getByText('Apr 2027 · due 11 May')).toBeOnTheScreen();
  expect(screen.getByText('Apr 2027 · due 20 May')).toBeOnTheScreen();
});

it('check 3: a Composition party added on 5 May gets only CMP-08, first due on 18 July', async () => {
  const { context, parties } = await submitNewParty({ dealerType: 'Composition' });

  expect(listFormattedTasks(context, parties[0])).toEqual([
    '2027-07-18 CMP08 2027-Q1',
    '2027-10-18 CMP08 2027-Q2',
    '2028-01-18 CMP08 2027-Q3',
    '2028-04-18 CMP08 2027-Q4',
  ]);
  expect(screen.getByText('Next: CMP-08 on Sun, 18 Jul')).toBeOnTheScreen();
});

it('check 4: GSTIN 27ABCDE1234F1Z5 saves', async () => {
  const { parties } = await submitNewParty({ gstin: '27ABCDE1234F1Z5' });

  expect(parties).toMatchObject([{ gstin: '27ABCDE1234F1Z5' }]);
  expect(screen.getByRole('heading', { name: 'Ajanta Hardware' })).toBeOnTheScreen();
});

it('check 4: GSTIN 27ABC blocks saving with a validation error', async () => {
  const { parties } = await submitNewParty({ gstin: '27ABC' });

  expect(screen.getByText('GSTIN has 5 characters; it needs 15')).toBeOnTheScreen();
  expect(parties).toEqual([]);
});
