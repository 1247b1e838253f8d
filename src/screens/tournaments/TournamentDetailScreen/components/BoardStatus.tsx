import {isBeingPlayed} from '@hitoase/contract/liveScores';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LiveStatus} from '../../../../components/LiveStatus';
import {Typography} from '../../../../components/Typography';
import {useDates} from '../../../../hooks/useDates';
import {useClock, useIsPast} from '../../../../store/clock';
import {useBoard} from '../useBoard';

/** The line under the name. It says Live only while the tournament is being played. */
export function BoardStatus({inSync}: {inSync: boolean}): ReactNode {
  const {t} = useTranslation();
  const {format} = useDates();
  const {tournament, view} = useBoard();
  const {status, startsAt} = tournament;
  const playing = useClock(now => isBeingPlayed(tournament, now));
  const underWay = useIsPast(startsAt) && status === 'running';
  const over = status === 'finished' || status === 'cancelled';

  if (!over && (playing || !inSync)) {
    return <LiveStatus live={inSync} />;
  }
  const ahead = underWay ? view.progress().played : format(startsAt, 'dayTime');
  return (
    <Typography variant="caption" tone="soft">
      {over ? t(`tournament.tags.${status}`) : ahead}
    </Typography>
  );
}
