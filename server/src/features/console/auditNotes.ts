import {randomUUID} from 'node:crypto';
import type {Transaction} from '../../platform/database/database';
import {sealedColumn, type Vault} from '../../platform/vault';
import {
  insertAuditEntry,
  type AuditEntry,
  type NewAuditEntry,
} from './audit.queries';

const noteColumn = sealedColumn('audit_log.note');

/** Adds an entry to the audit log, and gives its id. */
export async function recordWithNote(
  tx: Transaction,
  vault: Vault,
  {note, ...entry}: NewAuditEntry & {note?: string | null},
): Promise<string> {
  const id = randomUUID();
  const sealedNote = note ? noteColumn.seal(vault, id, note) : undefined;
  await insertAuditEntry(tx, {...entry, id, sealedNote});
  return id;
}

export const withNotes = (
  vault: Vault,
  entries: AuditEntry[],
): Array<AuditEntry & {note: string | null}> =>
  entries.map(entry => ({
    ...entry,
    note:
      entry.sealedNote && noteColumn.tryOpen(vault, entry.id, entry.sealedNote),
  }));
