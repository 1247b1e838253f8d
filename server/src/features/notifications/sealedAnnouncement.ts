import {sealedColumn, type Vault} from '../../platform/vault';

/** In base64, since its notifications hold a copy in their JSON. */
export interface SealedAnnouncement {
  id: string;
  sealedText: string;
}

const column = sealedColumn('announcements.text');

export const sealAnnouncement = (
  vault: Vault,
  id: string,
  text: string,
): SealedAnnouncement => ({
  id,
  sealedText: column.seal(vault, id, text).toString('base64'),
});

/** A damaged one has an empty text. */
export const openAnnouncement = <Row extends SealedAnnouncement>(
  vault: Vault,
  {sealedText, ...row}: Row,
): Omit<Row, 'sealedText'> & {text: string} => ({
  ...row,
  text: column.tryOpen(vault, row.id, Buffer.from(sealedText, 'base64')) ?? '',
});
