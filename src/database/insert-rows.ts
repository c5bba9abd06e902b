import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { Database } from './database';

const ROWS_PER_STATEMENT = 2000;

/**
 * Inserts complete rows, bound as one JSON parameter per statement. Drizzle's `values()` builds an
 * SQL fragment for every cell, which takes several times longer than the insert itself.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  const columns = Object.entries(getTableColumns(table));
  const selection = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join(', '));

  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    const tuples = rowChunk.map((row: Record<string, unknown>) =>
      columns.map(([key, column]) =>
        row[key] === null ? null : column.mapToDriverValue(row[key]),
      ),
    );
    database
      .insert(table)
      .select(sql`select ${selection} from json_each(${JSON.stringify(tuples)})`)
      .run();
  }
}
