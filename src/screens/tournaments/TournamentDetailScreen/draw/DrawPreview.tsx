import {withDraw} from '@hitoase/contract/competition/draw';
import {fitProblem} from '@hitoase/contract/competition/fit';
import {recompute} from '@hitoase/contract/competition/recompute';
import {swapped} from '@hitoase/contract/swapped';
import {entrantsOf} from '@hitoase/contract/tournamentState';
import {clsx} from 'clsx';
import Shuffle from 'iconsax-react-nativejs/dist/esm/Shuffle';
import shuffle from 'lodash/shuffle';
import uniqueId from 'lodash/uniqueId';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../../components/ActionButton';
import {BottomBar} from '../../../../components/BottomBar';
import {Card} from '../../../../components/Card';
import {ScrollBody} from '../../../../components/ScrollBody';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';
import {useTournamentView} from '../../../../hooks/tournaments/useTournamentView';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {PlanFitWarning} from '../../components/PlanFitWarning';
import {TeamAvatar} from '../components/TeamAvatar';
import {LineBracket} from '../fixtures/LineBracket';
import {BoardContext, useBoard} from '../useBoard';
import {DrawButton} from './DrawButton';
import {PlanRow} from './PlanRow';

/** The groups or the bracket as the draw would make them. Two taps swap two entrants. */
function Outcome({reorder}: {reorder: (teamIds: string[]) => void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'draw'});
  const {tournament: undrawn, ...board} = useBoard();
  const tournament = useMemo(
    () => ({...undrawn, ...recompute(withDraw(undrawn, uniqueId))}),
    [undrawn],
  );
  const view = useTournamentView(tournament);
  const entrants = entrantsOf(tournament);
  const [pickedId, setPickedId] = useState<string>();
  const picked = entrants.find(({teamId}) => teamId === pickedId);
  const isPicked = (teamId: string | null): boolean => teamId === pickedId;

  function pick(teamId: string): void {
    setPickedId(picked ? undefined : teamId);
    if (picked && picked.teamId !== teamId) {
      const order = entrants.map(entrant => entrant.teamId);
      reorder(swapped(order, picked.teamId, teamId));
    }
  }

  return (
    <BoardContext
      value={{...board, tournament, view, isMine: isPicked, openEntrant: pick}}>
      <Typography aria-live="polite" tone="soft" className="min-h-10">
        {picked ? t('swapWith', {team: picked.teamName}) : t('hint')}
      </Typography>
      {view
        .tables()
        .filter(({layout}) => layout === 'table')
        .map(({key, title, rows}) => (
          <Card rows key={key} role="group" aria-label={title}>
            <SectionHeader title={title} />
            {entrants
              .filter(({teamId}) => rows.some(row => row.teamId === teamId))
              .map(({teamId, teamName}) => (
                <Touchable
                  key={teamId}
                  className={clsx(
                    '-mx-2 min-h-11 flex-row items-center gap-3 rounded-2xl px-2 py-1',
                    isPicked(teamId) && 'bg-accent-soft',
                  )}
                  onPress={() => pick(teamId)}>
                  <TeamAvatar teamId={teamId} size={28} />
                  <Typography className="flex-1">{teamName}</Typography>
                </Touchable>
              ))}
          </Card>
        ))}
      {view
        .schedules()
        .filter(({layout}) => layout === 'bracket')
        .map(schedule => (
          <LineBracket key={schedule.key} schedule={schedule} isPreview />
        ))}
    </BoardContext>
  );
}

export function DrawPreview(): ReactNode {
  const {t} = useTranslation();
  const {tournament, refetch} = useBoard();
  const {id} = tournament;
  const seeds = useTournamentWrite('setSeeds');
  const edit = useTournamentWrite('edit');
  const order = entrantsOf(tournament).map(({teamId}) => teamId);
  const fits = !fitProblem(tournament.rules, order.length);
  const reorder = (teamIds: string[]): void => seeds.run({id, teamIds});

  return (
    <>
      <ScrollBody onRefresh={refetch}>
        <PlanRow />
        <PlanFitWarning
          plan={tournament}
          entrants={order.length}
          pending={edit.pending}
          onUse={rules => edit.run({id, rules})}
        />
        {fits && <Outcome reorder={reorder} />}
      </ScrollBody>
      <BottomBar>
        <ActionButton
          compact
          needsNetwork
          variant="outline"
          icon={Shuffle}
          label={t('draw.shuffle')}
          disabled={!fits}
          pending={seeds.pending}
          onPress={() => reorder(shuffle(order))}
        />
        <DrawButton disabled={!fits || seeds.pending} />
      </BottomBar>
    </>
  );
}
