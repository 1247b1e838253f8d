import {sealedColumn, type Vault} from '../../platform/vault';

/** What was reported, as it was then. */
export interface Evidence {
  /** A message is `direct` or `team`, after its chat. */
  kind:
    | 'event'
    | 'tournament'
    | 'direct'
    | 'team'
    | 'vanished'
    | 'user'
    | 'team-profile'
    | 'image';
  title?: string;
  /** Names that a team had at a draw, which those tournaments still show. */
  earlierNames?: string[];
  /** The names that a tournament's organiser typed. */
  guests?: string[];
  text?: string | null;
  messages?: Array<{text: string | null; createdAt: string}>;
  imageIds: string[];
}

export interface Sealed {
  id: string;
  sealedNote: Buffer | null;
  sealedEvidence: Buffer | null;
}

const noteColumn = sealedColumn('reports.note');
const evidenceColumn = sealedColumn('reports.evidence');

export const sealReport = (
  vault: Vault,
  id: string,
  note: string | null,
  evidence: Evidence,
): Sealed => ({
  id,
  sealedNote: note ? noteColumn.seal(vault, id, note) : null,
  sealedEvidence: evidenceColumn.seal(vault, id, JSON.stringify(evidence)),
});

/** Each is null once it has been erased, or if it can't be read. */
export function openReport<Row extends Sealed>(
  vault: Vault,
  {sealedNote, sealedEvidence, ...row}: Row,
): Omit<Row, 'sealedNote' | 'sealedEvidence'> & {
  note: string | null;
  evidence: Evidence | null;
} {
  const json =
    sealedEvidence && evidenceColumn.tryOpen(vault, row.id, sealedEvidence);
  return {
    ...row,
    note: sealedNote && noteColumn.tryOpen(vault, row.id, sealedNote),
    evidence: json ? (JSON.parse(json) as Evidence) : null,
  };
}
