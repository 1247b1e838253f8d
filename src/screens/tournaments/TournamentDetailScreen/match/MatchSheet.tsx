import {hasWon, takesResult, type Match} from '@hitoase/contract/matches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../../../translations/formats';
import {sideScore} from '../../../../../translations/tournamentWords';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Typography} from '../../../../components/Typography';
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

/** The organiser enters a result here; everyone else reads its history. */
export function MatchSheet({match, ...sheet}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'match'});
  const {words, inCharge} = useBoard();
  const toPlay = match.status === 'scheduled';
  const scoring = inCharge && takesResult(match);
  const round = words.round(match.round);

  return (
    <BoardSheet
      {...sheet}
      title={scoring ? t(toPlay ? 'enterResult' : 'correctResult') : round}
      message={dotted(scoring && round, words.caption(match))}>
      {scoring ? (
        <ResultForm match={match} onSaved={sheet.onClose} />
      ) : (
        <>
          <TeamPanels match={match}>
            {side => (
              <Typography variant="display" className="text-center">
                {sideScore(match, side) ||
                  (hasWon(match, side) ? t('won') : '–')}
              </Typography>
            )}
          </TeamPanels>
          <SectionHeader title={t('history.title')}>
            {inCharge && toPlay && <MoveButton match={match} />}
          </SectionHeader>
          <MatchHistory match={match} />
        </>
      )}
    </BoardSheet>
  );
}
