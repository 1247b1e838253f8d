import type {Image} from '@hitoase/contract/images';
import type {Language} from '@hitoase/contract/languages';
import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {seesMessage} from '../visibility/chat.queries';
import {imageFor} from '../visibility/queries';
import {sharedColumns, type MessageRow} from './history.queries';

interface Emission extends MessageRow {
  imageId: string | null;
  readerIds: string[];
}

interface Alert extends MessageRow {
  teamName: string | null;
  readers: Array<{id: string; language: Language}>;
}

/** For `conversation_members reader`: those whom `messages m` reaches now. */
const isReader = sql`
  reader.conversation_id = m.conversation_id and reader.joined_seq < m.seq
  and ${seesMessage(sql`reader.user_id`)}`;

export const findEmission = (
  db: Queryable,
  messageId: string,
): Promise<Emission | undefined> =>
  db.first(sql`
    select ${sharedColumns}, m.image_id, null as image,
      to_json(array(
        select reader.user_id from conversation_members reader where ${isReader}
      )) as reader_ids
    from messages m where m.id = ${messageId}`);

const EACH_VIEWER = {
  id: sql`viewer.id`,
  imagePass: {origin: sql`origin`, expires: sql`expires`, key: sql`key`},
};

/** An image's URLs are signed for one viewer. */
export const selectImageForEach = (
  db: Queryable,
  viewers: Viewer[],
  imageId: string,
): Promise<Array<{id: string; image: Image | null}>> =>
  db.all(sql`
    select viewer.id, ${imageFor(EACH_VIEWER, imageId)} as image
    from unnest(
      ${viewers.map(({id}) => id)}::uuid[],
      ${viewers.map(({imagePass}) => imagePass.origin)}::text[],
      ${viewers.map(({imagePass}) => imagePass.expires)}::bigint[],
      ${viewers.map(({imagePass}) => imagePass.key)}::bytea[]
    ) viewer (id, origin, expires, key)`);

export const findAlert = (
  db: Queryable,
  messageId: string,
): Promise<Alert | undefined> =>
  db.first(sql`
    select ${sharedColumns}, null as image,
      (select t.name from conversations c join teams t on t.id = c.team_id
        where c.id = m.conversation_id) as team_name,
      (select coalesce(json_agg(listener), '[]') from (
        select u.id, u.language
        from conversation_members reader join users u on u.id = reader.user_id
        where ${isReader} and not reader.muted and u.id <> m.sender_id
      ) listener) as readers
    from messages m where m.id = ${messageId}`);
