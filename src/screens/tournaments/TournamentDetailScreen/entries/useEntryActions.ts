import type {TeamEntry} from '@hitoase/contract/tournamentState';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {useSafetyItems} from '../../../../components/safety/useSafetyItems';
import type {MenuItem} from '../../../../components/sheets/MenuSheet';
import {useOpenDirectChat} from '../../../../hooks/chat/useOpenDirectChat';
import {useOwnedTeams} from '../../../../hooks/teams/useMyTeams';
import {usePullOut} from '../../../../hooks/tournaments/useEnterTeam';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import type {Question} from '../../../../store/confirmation';
import {useBoard} from '../useBoard';
import {useWithdrawalItems} from './useWithdrawalItems';

interface EntryActions {
  /** What the user may do with the entry just now. */
  items: MenuItem[];
  pending: boolean;
}

export function useEntryActions(
  entry: TeamEntry,
  rename: () => void,
): EntryActions {
  const {t} = useTranslation('translation', {keyPrefix: 'entries'});
  const {tournament, inCharge, refetch} = useBoard();
  const {status, guest, teamId, teamName: team} = entry;
  const owns = useOwnedTeams().some(({id}) => id === teamId);
  const chat = useOpenDirectChat();
  const safety = useSafetyItems();
  const decide = useTournamentWrite('decideEntry');
  const pullOut = usePullOut();
  const withdrawal = useWithdrawalItems(entry, owns);

  const ids = {id: tournament.id, entryId: entry.id};
  const userId = tournament.teamOwnerIds?.[teamId] ?? undefined;
  const beforeDraw = tournament.status === 'entry';
  const decides = inCharge && beforeDraw && !guest;
  const leaving = guest ? 'removeGuest' : 'pullOut';
  const mayLeave = guest
    ? inCharge
    : owns && status !== 'rejected' && !(decides && status === 'pending');
  const question = (key: 'reject' | typeof leaving): Question => ({
    ...t(key, {returnObjects: true, team}),
    destructive: true,
  });

  const items = compact<MenuItem>([
    guest && inCharge && {icon: Edit2, label: t('rename'), onPress: rename},
    status === 'accepted' &&
      userId !== undefined &&
      !owns && {
        icon: Message,
        label: t('messageOwner'),
        onPress: () => chat.run({eventId: tournament.eventId, userId}),
      },
    decides &&
      status !== 'rejected' && {
        icon: CloseCircle,
        label: t('reject.action'),
        destructive: true,
        onPress: () =>
          decide.confirmThenRun(question('reject'), {
            ...ids,
            status: 'rejected',
          }),
      },
    decides &&
      status !== 'accepted' && {
        icon: TickCircle,
        label: t('accept'),
        // An entry that arrived live came without its owner and photo.
        onPress: () =>
          decide.run(
            {...ids, status: 'accepted'},
            () => void (userId ?? refetch()),
          ),
      },
    beforeDraw &&
      mayLeave && {
        icon: guest ? Trash : Flag,
        label: t(`${leaving}.action`),
        destructive: true,
        onPress: () => pullOut.confirmThenRun(question(leaving), ids),
      },
    ...withdrawal.items,
    !guest && !owns && safety.report({kind: 'team', id: teamId}),
  ]);
  return {
    items,
    pending: decide.pending || pullOut.pending || withdrawal.pending,
  };
}
