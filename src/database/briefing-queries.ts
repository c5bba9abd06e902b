import { sql, type SQL } from 'drizzle-orm';

import type { IsoDate } from '../domain/calendar/dates';
import { MAX_NAMED_TASK_COUNT, type DueTaskGroup } from '../domain/notifications/briefings';
import type { GstReturnType } from '../domain/returns/return-types';
import type { Database } from './database';
import { isTaskOfActiveParty, isTaskPending, partyNameOrder } from './sql-expressions';

const MAX_SORTED_GROUP_SIZE = 100;

/** A subquery for the `firstParties` of a `due_group` row, as JSON. */
function buildFirstPartiesQuery(joinedTables: SQL): SQL {
  return sql`(
    select json_group_array(json_object('id', id, 'name', name)) from (
      select parties.id, name from ${joinedTables}
      where party_id = parties.id and active and ${isTaskPending}
        and due_date = due_group.due_date and return_type = due_group.return_type
      order by ${partyNameOrder}
      limit ${MAX_NAMED_TASK_COUNT}
    )
  )`;
}

/** Returns the groups due on or after `fromDate`, ordered by due date and return type. */
export function selectDueTaskGroups(database: Database, fromDate: IsoDate): DueTaskGroup[] {
  // `cross join` fixes the outer table. A small group is read whole and sorted by name. For a large
  // one, a scan of the `parties_name` index finds the first names after a few rows.
  const rows = database.values<[IsoDate, GstReturnType, number, string]>(sql`
    with due_group as (
      select due_date, return_type, count(*) as task_count from tasks
      where ${isTaskPending} and due_date >= ${fromDate} and ${isTaskOfActiveParty}
      group by due_date, return_type
    )
    select due_date, return_type, task_count,
      case when task_count <= ${MAX_SORTED_GROUP_SIZE}
        then ${buildFirstPartiesQuery(sql`tasks cross join parties`)}
        else ${buildFirstPartiesQuery(sql`parties cross join tasks`)}
      end
    from due_group
    order by due_date, return_type
  `);
  return rows.map(([dueDate, returnType, taskCount, firstPartiesJson]) => ({
    dueDate,
    returnType,
    taskCount,
    firstParties: JSON.parse(firstPartiesJson),
  }));
}
