import sql, {type Sql} from 'sql-template-tag';
import {seesMessageWithImage} from './chat.queries';
import {seesEvent, seesImage} from './queries';

/**
 * For `images image`, asked for by its id or URL: besides the image itself, the
 * viewer has to see something that it belongs to. Anyone may meet a team, in
 * a tournament or through an invite link.
 */
export const opensImage = (viewerId: string): Sql => sql`(
  ${seesImage(viewerId)} and (
    image.uploader_id = ${viewerId}
    or exists (select from users where avatar_id = image.id)
    or exists (select from event_photos p join events e on e.id = p.event_id
      where p.image_id = image.id and ${seesEvent(viewerId)})
    or exists (select from teams t
      where t.photo_id = image.id and t.owner_id is not null)
    or ${seesMessageWithImage(viewerId, sql`image.id`)}))`;
