import type {Match, MatchChange} from '@hitoase/contract/matches';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import RotateLeft from 'iconsax-react-nativejs/dist/esm/RotateLeft';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../../../translations/formats';
import {scoreline} from '../../../../../translations/tournament/scores';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {Loaded} from '../../../../components/states/Loaded';
import {RowsSkeleton} from '../../../../components/states/Skeleton';
import {Typography} from '../../../../components/Typography';
import {useMatchHistory} from '../../../../hooks/tournaments/useMatchHistory';
import {useDates} from '../../../../hooks/useDates';
import {useBoard} from '../useBoard';

const icons = {
  result: TickCircle,
  corrected: Edit2,
  cleared: RotateLeft,
  moved: Clock,
};

function ChangeRow({kind, match, author, createdAt}: MatchChange): ReactNode {
  const {t} = useTranslation();
  const {format} = useDates();
  const {tournament, view} = useBoard();

  function describe(): string {
    if (kind === 'moved') {
      return dotted(view.time(match), view.court(match));
    }
    const isPlayed = !match.outcome || match.outcome === 'played';
    const saysMore = !isPlayed || match.sets || match.decider;
    return dotted(
      isPlayed && scoreline(tournament, match),
      saysMore && view.ending(match),
    );
  }

  return (
    <ListRow
      leading={<IconDisc icon={icons[kind]} />}
      title={describe()}
      caption={dotted(
        t(`match.history.${kind}`),
        format(createdAt, 'dayTime'),
        author?.nickname,
      )}
    />
  );
}

export function MatchHistory({match}: {match: Match}): ReactNode {
  const {t} = useTranslation();
  const query = useMatchHistory(match);
  return (
    <Loaded compact query={query} skeleton={<RowsSkeleton rows={1} />}>
      {changes => (
        <View>
          {changes.map(change => (
            <ChangeRow key={change.revision} {...change} />
          ))}
          {changes.length === 0 && (
            <Typography tone="soft">{t('match.history.none')}</Typography>
          )}
        </View>
      )}
    </Loaded>
  );
}
