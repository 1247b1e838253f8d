import type {CommunityRule} from '@hitoase/contract/reports';
import sql, {type Sql} from 'sql-template-tag';
import type {Changed, Content} from '../features/console/enforcer';
import {shownToOthers, usesOf} from '../features/images/uses.queries';
import {seesMessage} from '../features/visibility/chat.queries';
import {ENTRANTS} from '../features/visibility/entrants.queries';
import {EVENT_IS_PUBLISHED, seesEvent} from '../features/visibility/queries';
import type {Transaction} from '../platform/database/database';

export interface PublishedEvent {
  id: string;
  tournamentId: string | null;
  title: string;
  startsAt: string;
  goingAhead: boolean;
  entrantIds: string[];
}

export interface ChangedContent extends Changed {
  title?: string;
  tournamentId?: string | null;
}

const updates = {
  event: (id, hidden) => sql`
    update events set hidden = ${hidden} where id = ${id} and hidden <> ${hidden}
    returning host_id as author_id, title, tournament_id`,
  message: (id, hidden) => sql`
    update messages set hidden = ${hidden}
    where id = ${id} and hidden <> ${hidden} and sender_id is not null
    returning sender_id as author_id`,
  // An image that has since been replaced can't be restored.
  image: (id, hidden) => sql`
    update images set hidden = ${hidden} where id = ${id} and hidden <> ${hidden}
      and status = 'approved' and (${hidden} or exists (${usesOf(id)}))
    returning uploader_id as author_id, not exists (${usesOf(id)}) as replaced`,
} satisfies Record<string, (id: string, hidden: boolean) => Sql>;

/** Returns nothing if the content was already in that state, or is gone. */
export const updateHidden = (
  tx: Transaction,
  {type, id}: Content,
  hidden: boolean,
): Promise<ChangedContent | undefined> => tx.first(updates[type](id, hidden));

const shown = {
  event: id =>
    sql`select from events e where id = ${id} and ${EVENT_IS_PUBLISHED}`,
  message: id =>
    sql`select from messages m where id = ${id} and ${seesMessage(sql`null`)}`,
  image: shownToOthers,
} satisfies Record<string, (id: string) => Sql>;

export const isShown = (
  tx: Transaction,
  {type, id}: Content,
): Promise<boolean> => tx.exists(shown[type](id));

/** The image itself, or the approved photos of this event or message. */
export const selectImagesIn = (
  tx: Transaction,
  {id}: Content,
): Promise<string[]> =>
  tx.column(sql`
    select id from images where status = 'approved' and id in (
      select ${id}::uuid
      union all select image_id from event_photos where event_id = ${id}
      union all select image_id from messages where id = ${id})`);

/** A null rule lifts the suspension. Returns 0 if nothing changed. */
export const updateSuspension = (
  tx: Transaction,
  userId: string,
  rule: CommunityRule | null,
): Promise<number> =>
  tx.run(sql`
    update users set status = ${rule ? 'suspended' : 'active'}, suspended_for = ${rule}
    where id = ${userId} and status = ${rule ? 'active' : 'suspended'}`);

/** Locks this event, or all of this host's events, if they are published. */
export async function lockPublishedEvents(
  tx: Transaction,
  eventOrHostId: string,
): Promise<PublishedEvent[]> {
  // Locked before the entries are read, so that a join under way is counted.
  const eventIds = await tx.column(sql`
    select e.id from events e
    where ${eventOrHostId} in (e.id, e.host_id) and ${EVENT_IS_PUBLISHED}
    order by e.id for no key update`);
  return tx.all(sql`
    select e.id, e.tournament_id, e.title, e.starts_at,
      e.state = 'open' as going_ahead,
      array(select distinct user_id from ${ENTRANTS}
        where event_id = e.id and not withdrawn and user_id is distinct from e.host_id
          and ${seesEvent(sql`entrant.user_id`)}) as entrant_ids
    from events e where e.id = any(${eventIds})`);
}
