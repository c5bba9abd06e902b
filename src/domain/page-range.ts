/** The SQL `offset` and `limit` of one page of rows. */
export type PageRange = { offset: number; limit: number };

export const PAGE_ROW_COUNT = 50;
