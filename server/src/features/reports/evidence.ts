import type {Vault} from '../../platform/vault';

/** What was reported, as it was then. */
export interface Evidence {
  /** A message is `direct` or `team`, after its chat. */
  kind: 'event' | 'tournament' | 'direct' | 'team' | 'user' | 'image';
  title?: string;
  text?: string | null;
  imageIds: string[];
}

export interface Sealed {
  id: string;
  sealedNote: Buffer | null;
  sealedEvidence: Buffer | null;
}

const ownerOf = (id: string, column: string): string =>
  `reports.${column}:${id}`;

export const sealReport = (
  vault: Vault,
  id: string,
  note: string | null,
  evidence: Evidence,
): Sealed => ({
  id,
  sealedNote: note ? vault.seal(note, ownerOf(id, 'note')) : null,
  sealedEvidence: vault.seal(JSON.stringify(evidence), ownerOf(id, 'evidence')),
});

/** Both are null once they have been erased. */
export const openReport = <Row extends Sealed>(
  vault: Vault,
  {sealedNote, sealedEvidence, ...row}: Row,
): Omit<Row, 'sealedNote' | 'sealedEvidence'> & {
  note: string | null;
  evidence: Evidence | null;
} => {
  const open = (sealed: Buffer, column: string): string =>
    vault.open(sealed, ownerOf(row.id, column)).toString();
  return {
    ...row,
    note: sealedNote && open(sealedNote, 'note'),
    evidence:
      sealedEvidence &&
      (JSON.parse(open(sealedEvidence, 'evidence')) as Evidence),
  };
};
