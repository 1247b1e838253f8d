import {hasWon, takesResult, type Match} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../../../translations/formats';
import {
  earlierSets,
  sideScore,
} from '../../../../../translations/tournament/scores';
import {SectionHeader} from '../../../../components/SectionHeader';
import {SheetBody} from '../../../../components/sheets/SheetBody';
import {Typography} from '../../../../components/Typography';
import {usePointsInPlay} from '../../../../hooks/tournaments/usePointsInPlay';
import type {SheetState} from '../../../../hooks/useSheet';
import {BoardSheet} from '../components/BoardSheet';
import {useBoard} from '../useBoard';
import {MatchHistory} from './MatchHistory';
import {MoveButton} from './MoveButton';
import {ResultForm} from './ResultForm';
import {TeamPanels} from './TeamPanels';

interface Props extends SheetState {
  match: Match;
}

/** The organiser or a scorekeeper enters a result here; everyone else reads its history. */
export function MatchSheet({match, ...sheet}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'match'});
  const {view, inCharge, canScore} = useBoard();
  const points = usePointsInPlay(match);
  const toPlay = match.status === 'scheduled';

  return (
    <BoardSheet {...sheet}>
      {canScore && takesResult(match) ? (
        <ResultForm match={match} onClose={sheet.onClose} />
      ) : (
        <SheetBody
          title={match.stage ? view.phase(match) : view.round(match)}
          message={dotted(
            view.playState(match, Date.now()),
            match.live && earlierSets(match.live),
            view.caption(match, {twoLines: true}),
          )}
          onClose={sheet.onClose}>
          <TeamPanels match={match}>
            {side => (
              <Typography
                variant="display"
                tone={points ? 'error' : 'ink'}
                className="text-center">
                {points?.[side] ??
                  (sideScore(match, side) ||
                    (hasWon(match, side) ? t('won') : '–'))}
              </Typography>
            )}
          </TeamPanels>
          <SectionHeader title={t('history.title')}>
            {inCharge && toPlay && <MoveButton match={match} />}
          </SectionHeader>
          <MatchHistory match={match} />
        </SheetBody>
      )}
    </BoardSheet>
  );
}
