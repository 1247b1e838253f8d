import {hasTable} from '@hitoase/contract/competition/formats';
import type {TeamEntry} from '@hitoase/contract/tournamentState';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import RotateLeft from 'iconsax-react-nativejs/dist/esm/RotateLeft';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import type {MenuItem} from '../../../../components/sheets/MenuSheet';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useBoard} from '../useBoard';

/** The ways out of a drawn tournament, and back in. Only the organiser can strike matches out. */
export function useWithdrawalItems(
  {id: entryId, teamId, teamName: team, seed, withdrawn, annulled}: TeamEntry,
  owns: boolean,
): {items: MenuItem[]; pending: boolean} {
  const {t} = useTranslation('translation', {keyPrefix: 'entries'});
  const {tournament, inCharge} = useBoard();
  const withdraw = useTournamentWrite('withdraw');
  const reinstate = useTournamentWrite('reinstate');
  const ids = {id: tournament.id, entryId};
  const isPlaying = tournament.status === 'running' && seed && !withdrawn;
  const hasChoice =
    inCharge &&
    tournament.standings.some(
      ({stage, ...row}) =>
        row.teamId === teamId &&
        hasTable(tournament, stage) &&
        stage > 0 === tournament.playoffsStarted,
    );

  function item(key: 'withdraw' | 'annul', annul?: boolean): MenuItem {
    const question = {
      ...t(key, {returnObjects: true, team}),
      destructive: true,
    };
    return {
      icon: annul ? Slash : Flag,
      label: annul === false ? t('walkovers.action') : question.action,
      caption: hasChoice ? question.message : undefined,
      destructive: true,
      onPress: () => withdraw.confirmThenRun(question, {...ids, annul}),
    };
  }

  return {
    pending: withdraw.pending || reinstate.pending,
    items: compact([
      hasChoice
        ? (isPlaying || annulled) && item('withdraw', false)
        : isPlaying && (owns || inCharge) && item('withdraw'),
      hasChoice && (isPlaying || withdrawn) && !annulled && item('annul', true),
      inCharge &&
        withdrawn && {
          icon: RotateLeft,
          label: t('reinstate'),
          onPress: () => reinstate.run(ids),
        },
    ]),
  };
}
