import {randomUUID} from 'node:crypto';
import {
  takesAnnouncements,
  type Announcement,
  type announcementRoutes,
} from '@hitoase/contract/announcements';
import type {Input, Page} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import {createOrEdit} from '../../platform/createOrEdit';
import type {Transaction} from '../../platform/database/database';
import {pageByTime} from '../../platform/database/pages';
import type {Quota} from '../../platform/quotas';
import {defineTopic} from '../../platform/realtime/topics';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {assertHost} from '../events/rules';
import {readEvent} from '../events/service';
import {notify} from '../notifications/service';
import * as queries from './queries';
import {
  openAnnouncement,
  sealAnnouncement,
} from '../notifications/sealedAnnouncement';

const ANNOUNCEMENT_QUOTA: Quota = {
  name: 'announcements',
  unconfirmed: 30,
  confirmed: 100,
};

export const announcementPosted = defineTopic<{
  id: string;
  tournamentId: string | null;
}>('announcement-posted');

export const readAnnouncement = async (
  {db, vault}: Context,
  id: string,
): Promise<Announcement> =>
  openAnnouncement(vault, await queries.selectAnnouncement(db, id));

export async function postAnnouncement(
  context: Context,
  viewer: Viewer,
  form: Input<typeof announcementRoutes.create>,
): Promise<Announcement> {
  const event = await readEvent(context, viewer, form.id);
  const {id: eventId, title, tournamentId} = event;
  const {text} = form;
  const {vault} = context;
  assertHost(event, viewer.id);
  if (!takesAnnouncements(event)) {
    throw new Refusal('event-closed');
  }

  async function post(tx: Transaction, id: string): Promise<void> {
    const earlier = await queries.lockAnnouncement(tx, id);
    const announcement = sealAnnouncement(vault, id, text);
    if (
      (earlier && openAnnouncement(vault, earlier).text === text) ||
      !(await queries.upsertAnnouncement(tx, viewer.id, {
        ...announcement,
        eventId,
      }))
    ) {
      return;
    }
    // An edited text is sent to everyone again, so it counts against the quota again.
    await context.limiter.spendQuota(
      tx,
      ANNOUNCEMENT_QUOTA,
      viewer.id,
      randomUUID(),
    );
    const audience = await queries.selectAudience(tx, eventId);
    await notify(
      tx,
      audience.filter(userId => userId !== viewer.id),
      {
        kind: 'announcement',
        subject: {eventId, tournamentId: tournamentId ?? undefined},
        words: {title, announcement},
        fromUserId: viewer.id,
      },
    );
    await announcementPosted.publish(tx, {id, tournamentId});
  }

  const announcementId = await createOrEdit(context, {
    kind: 'announcement',
    userId: viewer.id,
    form,
    create: post,
    edit: (guarded, id) => guarded.db.transaction(tx => post(tx, id)),
  });
  return readAnnouncement(context, announcementId);
}

/** Newest first. */
export async function listAnnouncements(
  {db, vault}: Context,
  viewer: Viewer,
  {id, cursor}: Input<typeof announcementRoutes.list>,
): Promise<Page<Announcement>> {
  const {mayRead} = await queries.selectAccess(db, viewer.id, id);
  if (!mayRead) {
    throw new Refusal('forbidden');
  }
  const rows = await queries.selectAnnouncements(db, id, cursor);
  return pageByTime(
    rows.map(row => openAnnouncement(vault, row)),
    ({createdAt}) => createdAt,
  );
}
