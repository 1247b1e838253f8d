import type {VanishedMessages} from '@hitoase/contract/reports';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {vanishedFor} from '../visibility/chat.queries';

interface VanishedMessage {
  id: string;
  senderId: string;
  nickname: string;
  sealedText: Buffer | null;
  imageId: string | null;
  createdAt: string;
}

export const selectVanished = (
  db: Queryable,
  viewerId: string,
  now: Date,
): Promise<VanishedMessages[]> =>
  db.all(sql`
    select (array_agg(m.id order by m.seq desc))[1] as id, count(*),
      max(m.created_at) as last_at,
      (select t.name from conversations c join teams t on t.id = c.team_id
        where c.id = m.conversation_id) as team_name
    from ${vanishedFor(viewerId, now)}
    group by m.conversation_id, m.sender_id order by last_at desc limit 50`);

/** A vanished message and its sender's earlier ones in that chat, latest first. */
export const selectVanishedUpTo = (
  tx: Transaction,
  viewerId: string,
  id: string,
): Promise<VanishedMessage[]> =>
  tx.all(sql`
    with vanished as (
      select m.* from ${vanishedFor(viewerId, tx.now)}
      where (m.conversation_id, m.sender_id) =
        (select conversation_id, sender_id from messages where id = ${id}))
    select m.id, m.sender_id, u.nickname, m.sealed_text, m.image_id, m.created_at
    from vanished m join users u on u.id = m.sender_id
    where m.seq <= (select seq from vanished where id = ${id})
    order by m.seq desc limit 100`);
