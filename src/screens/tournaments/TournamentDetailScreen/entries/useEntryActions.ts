import type {TeamEntry} from '@hitoase/contract/tournaments';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import RotateLeft from 'iconsax-react-nativejs/dist/esm/RotateLeft';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import type {MenuItem} from '../../../../components/sheets/MenuSheet';
import {useOpenDirectChat} from '../../../../hooks/chat/useOpenDirectChat';
import {useOwnedTeams} from '../../../../hooks/teams/useMyTeams';
import {usePullOut} from '../../../../hooks/tournaments/useEnterTeam';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import type {Question} from '../../../../store/confirmation';
import {useBoard} from '../useBoard';

interface EntryActions {
  /** What the user may do with the entry just now. */
  items: MenuItem[];
  pending: boolean;
}

export function useEntryActions(entry: TeamEntry): EntryActions {
  const {t} = useTranslation('translation', {keyPrefix: 'entries'});
  const {tournament, inCharge, refetch} = useBoard();
  const chat = useOpenDirectChat();
  const decide = useTournamentWrite('decideEntry');
  const reinstate = useTournamentWrite('reinstate');
  const beforeDraw = tournament.status === 'entry';
  const leaving = beforeDraw ? 'pullOut' : 'withdraw';
  const ways = {
    pullOut: usePullOut(),
    withdraw: useTournamentWrite('withdraw'),
  };
  const leave = ways[leaving];

  const {status, withdrawn, teamId, teamName: team} = entry;
  const ids = {id: tournament.id, entryId: entry.id};
  const owns = useOwnedTeams().some(({id}) => id === teamId);
  const userId = tournament.teamOwnerIds?.[teamId] ?? undefined;
  const decides = inCharge && beforeDraw;
  const mayLeave = beforeDraw
    ? owns && !(decides && status === 'pending')
    : (owns || inCharge) && tournament.status === 'running' && !withdrawn;
  const question = (key: 'reject' | typeof leaving): Question => ({
    ...t(key, {returnObjects: true, team}),
    destructive: true,
  });

  const items: Array<MenuItem | false> = [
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
    mayLeave &&
      status !== 'rejected' && {
        icon: Flag,
        label: t(`${leaving}.action`),
        destructive: true,
        onPress: () => leave.confirmThenRun(question(leaving), ids),
      },
    inCharge &&
      withdrawn && {
        icon: RotateLeft,
        label: t('reinstate'),
        onPress: () => reinstate.run(ids),
      },
  ];
  return {
    items: items.filter(item => item !== false),
    pending: decide.pending || leave.pending || reinstate.pending,
  };
}
