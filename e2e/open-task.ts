import { openScenario } from './preview';

const TASK_ID_QUERY = `
  select tasks.id from tasks join parties on parties.id = tasks.party_id
  where parties.name = ? and tasks.return_type || ' ' || tasks.period_label = ?`;

/** Opens Task detail. `returnKey` is a return type and a period label, such as `GSTR1 2026-12`. */
export async function openTask(page, scenarioName, partyName, returnKey) {
  await openScenario(page, scenarioName);
  const [[taskId]] = await page.evaluate(
    ([query, parameters]) => window.fakes.sqlite.selectRows(query, parameters),
    [TASK_ID_QUERY, [partyName, returnKey]],
  );
  // A page load would rerun the scenario, which assigns different ids each time.
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/task/${taskId}`);
  await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
  await page.getByRole('button', { name: partyName }).waitFor();
}
