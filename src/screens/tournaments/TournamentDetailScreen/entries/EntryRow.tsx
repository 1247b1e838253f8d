import {hasTable} from '@hitoase/contract/competition/formats';
import type {TeamEntry} from '@hitoase/contract/tournamentState';
import More from 'iconsax-react-nativejs/dist/esm/More';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../../../translations/formats';
import {IconButton} from '../../../../components/IconButton';
import {ListRow} from '../../../../components/ListRow';
import {MenuSheet} from '../../../../components/sheets/MenuSheet';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useSheet} from '../../../../hooks/useSheet';
import {useOnline} from '../../../../store/connection';
import {TeamAvatar} from '../components/TeamAvatar';
import {useBoard} from '../useBoard';
import {RenameSheet} from './RenameSheet';
import {useEntryActions} from './useEntryActions';

/** How many actions a pending entry shows in its row: Reject and Accept. */
const DECISIONS = 2;

export function EntryRow({entry}: {entry: TeamEntry}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'entries'});
  const {tournament, inCharge, isMine, openEntrant} = useBoard();
  const [renaming, rename] = useSheet();
  const {items, pending} = useEntryActions(entry, rename);
  const [menu, openMenu] = useSheet();
  const disabled = !useOnline() || pending;
  const {teamId, teamName: team, seed, status, withdrawn} = entry;
  const deciding = inCharge && status === 'pending';
  const crowded = useIsNarrow() && deciding;

  const controls = deciding
    ? items
        .slice(0, DECISIONS)
        .map(({label, icon, destructive, onPress}) => (
          <IconButton
            key={label}
            icon={icon}
            variant={destructive ? 'page' : 'accent'}
            label={t('actionOn', {action: label, team})}
            disabled={disabled}
            onPress={onPress}
          />
        ))
    : items.length > 0 && (
        <IconButton
          icon={More}
          variant="plain"
          label={t('optionsFor', {team})}
          disabled={disabled}
          onPress={openMenu}
        />
      );

  return (
    <>
      <ListRow
        leading={!crowded && <TeamAvatar teamId={teamId} />}
        title={team}
        tone={isMine(teamId) ? 'accent-text' : 'ink'}
        caption={dotted(
          !hasTable(tournament, 0) && seed !== null && t('seed', {seed}),
          isMine(teamId) && t('yours'),
          entry.guest && t('guest'),
          withdrawn && t(entry.annulled ? 'annulled' : 'withdrawn'),
        )}
        onPress={
          seed && tournament.drawRevision
            ? () => openEntrant(teamId)
            : items[0] && openMenu
        }
        control={controls}
      />
      <MenuSheet {...menu} title={team} items={items} />
      {entry.guest && <RenameSheet {...renaming} entry={entry} />}
    </>
  );
}
