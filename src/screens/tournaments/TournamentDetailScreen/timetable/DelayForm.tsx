import {waitingMatches} from '@hitoase/contract/liveScores';
import {addMinutes} from 'date-fns/addMinutes';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {signed} from '../../../../../translations/tournament/scores';
import {ActionButton} from '../../../../components/ActionButton';
import {SheetBody} from '../../../../components/sheets/SheetBody';
import {Typography} from '../../../../components/Typography';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {NumberRow} from '../../components/rows';
import {useBoard} from '../useBoard';

/** Moves all that has yet to begin. A negative delay takes one back. */
export function DelayForm({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'timetable.delay'});
  const {tournament} = useBoard();
  const delay = useTournamentWrite('delay');
  const [minutes, setMinutes] = useState(10);
  // Fixed when the sheet opens, so that a retry asks for the same time.
  const [next] = useState(
    () => waitingMatches(tournament.matches, Date.now())[0],
  );
  const {id = '', number, startsAt: from} = next ?? {};
  const startsAt = addMinutes(
    from ?? tournament.startsAt,
    minutes,
  ).toISOString();

  return (
    <SheetBody
      title={t('title')}
      message={t(tournament.timetable?.weekly ? 'message_weekly' : 'message')}
      onClose={onClose}
      actions={
        <ActionButton
          needsNetwork
          label={t('action')}
          disabled={minutes === 0}
          pending={delay.pending}
          onPress={() => delay.run({id, startsAt}, onClose)}
        />
      }>
      <NumberRow
        title={t('minutes')}
        value={minutes}
        text={signed(minutes)}
        min={-120}
        max={240}
        step={5}
        onChange={setMinutes}
      />
      <Typography variant="subheading" className="text-center">
        {t('preview', {number, from, startsAt})}
      </Typography>
    </SheetBody>
  );
}
