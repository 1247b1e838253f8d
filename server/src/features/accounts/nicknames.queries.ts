import sql, {type Sql} from 'sql-template-tag';

/** For `users`: where the text starts in the nickname, from 1, or else 0. */
export const placeInNickname = (typed: string): Sql =>
  sql`strpos(folded_nickname, (select fold_nickname(${typed})))`;

/** For `users`: the nickname contains the text. `nickname_pieces` has an index. */
export function nicknameHolds(typed: string): Sql {
  const sought = sql`fold_nickname(${typed})`;
  return sql`${placeInNickname(typed)} > 0
    and nickname_pieces(folded_nickname) @> array[left(${sought}, 3), right(${sought}, 3)]`;
}

/**
 * A query for the ids of users whose nickname contains the text. It stops at a
 * few hundred, and prefers exact matches in the region and names that start with
 * the text.
 */
export const nicknameCandidates = (typed: string, region: Sql): Sql => sql`
  (select id from users
    where folded_nickname = fold_nickname(${typed}) and region = ${region}
    order by created_at desc limit 50)
  union all
  (select id from users where folded_nickname >= fold_nickname(${typed})
    order by folded_nickname limit 50)
  union all
  (select id from users where ${nicknameHolds(typed)} limit 200)`;
