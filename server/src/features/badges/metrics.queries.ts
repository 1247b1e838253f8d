import sql, {join, raw, type Sql} from 'sql-template-tag';

/** Events of other hosts where the user holds a place. */
const placesHeld = sql`
  entries entry join events e on e.id = entry.event_id
  where entry.user_id = u.id and entry.status = 'joined'
    and e.host_id is distinct from u.id and e.state <> 'cancelled'`;

/** The metrics that can be counted at any time, for `users u`. */
const counts = {
  invites: sql`select count(*) from users friend where friend.invited_by = u.id`,
  'events-joined': sql`select count(*) from ${placesHeld}`,
  'sports-joined': sql`select count(distinct e.sport) from ${placesHeld}`,
  'regions-joined': sql`select count(distinct e.region) from ${placesHeld}`,
  'login-streak': sql`u.login_streak`,
  'events-hosted': sql`
    select count(*) from events e
    where e.host_id = u.id and e.state = 'finished' and not e.hidden
      and exists (select from entries
        where event_id = e.id and status = 'joined' and user_id <> u.id)`,
};

/** Metrics for things that happen once, and so can't be counted from the tables. */
type Milestone =
  | 'signed-up-early'
  | 'team-created'
  | 'team-joined'
  | 'event-filled'
  | 'team-drawn'
  | 'tournament-won'
  | 'tournament-finished'
  | 'favourite-saved';

export type Metric = keyof typeof counts | Milestone;

const countOf = new Map(Object.entries(counts));

/**
 * The progress of `users u` towards `badge_types type`. It is 0 for a metric that
 * isn't listed, and 1 for a listed milestone.
 */
export const progressIn = (metrics = [...countOf.keys()]): Sql => sql`
  case type.metric ${join(
    metrics.map(
      name => sql`when ${name} then (${countOf.get(name) ?? raw('1')})`,
    ),
    ' ',
  )} else 0 end`;
