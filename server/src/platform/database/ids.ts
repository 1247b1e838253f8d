import sql, {type Sql} from 'sql-template-tag';

/** Follows a column. PostgreSQL keeps the plan for one id, but plans afresh for each list. */
export const equalsAny = (ids: string[]): Sql =>
  ids.length === 1 ? sql`= ${ids[0]}` : sql`= any(${ids})`;

export const idsOf = (rows: Array<{id: string}>): string[] =>
  rows.map(({id}) => id);
