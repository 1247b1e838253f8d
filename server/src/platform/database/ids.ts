import sql, {type Sql} from 'sql-template-tag';

/**
 * Use as `where id ${equalsAny(ids)}`. A single id is compared with `=`, because
 * PostgreSQL reuses that plan but plans `= any(…)` again for each list.
 */
export const equalsAny = (ids: string[]): Sql =>
  ids.length === 1 ? sql`= ${ids[0]}` : sql`= any(${ids})`;

export const idsOf = (rows: Array<{id: string}>): string[] =>
  rows.map(({id}) => id);
