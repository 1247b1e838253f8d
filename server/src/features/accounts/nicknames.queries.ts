import sql, {type Sql} from 'sql-template-tag';

/** For `users`: where the text starts in the nickname, from 1, or else 0. */
export const placeInNickname = (typed: string): Sql =>
  sql`strpos(folded_nickname, (select fold_nickname(${typed})))`;

/** For `users`: the text is some part of the nickname. The pieces are indexed. */
export function nicknameHolds(typed: string): Sql {
  const sought = sql`fold_nickname(${typed})`;
  return sql`${placeInNickname(typed)} > 0
    and nickname_pieces(folded_nickname) @> array[left(${sought}, 3), right(${sought}, 3)]`;
}

/**
 * A query for the ids of those whose nickname holds the text. Of thousands it
 * gives a few hundred, with the region's namesakes and names that start with it.
 */
export const likelyNamesakes = (typed: string, region: Sql): Sql => sql`
  (select id from users
    where folded_nickname = fold_nickname(${typed}) and region = ${region}
    order by created_at desc limit 50)
  union all
  (select id from users where folded_nickname >= fold_nickname(${typed})
    order by folded_nickname limit 50)
  union all
  (select id from users where ${nicknameHolds(typed)} limit 200)`;
