export type SqlValue = string | number | null;

/** A synchronous SQLite connection. Each call prepares, executes and finalizes one statement. */
export type SqliteConnection = {
  runStatement: (sql: string, parameters: SqlValue[]) => { changes: number };
  /** Returns each row as an array of column values. */
  selectRows: (sql: string, parameters: SqlValue[]) => unknown[][];
  close: () => void;
};
