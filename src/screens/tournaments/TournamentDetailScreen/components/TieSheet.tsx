import type {Standing} from '@hitoase/contract/tournamentState';
import {clsx} from 'clsx';
import Shuffle from 'iconsax-react-nativejs/dist/esm/Shuffle';
import shuffle from 'lodash/shuffle';
import union from 'lodash/union';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {teamName} from '../../../../../translations/tournament/scores';
import {ActionButton} from '../../../../components/ActionButton';
import {ListRow} from '../../../../components/ListRow';
import {SheetBody} from '../../../../components/sheets/SheetBody';
import {Typography} from '../../../../components/Typography';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import type {SheetState} from '../../../../hooks/useSheet';
import {useBoard} from '../useBoard';
import {BoardSheet} from './BoardSheet';

interface Props extends SheetState {
  tie: Standing[];
}

function TieForm({tie, onClose}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'tournament.tie'});
  const {tournament} = useBoard();
  const save = useTournamentWrite('setTieOrder');
  const [tied] = useState(tie.map(({teamId}) => teamId));
  const [tapped, setTapped] = useState<string[]>([]);
  // The last entrant's place follows from the others, so it needs no tap.
  const isWhole = tapped.length >= tied.length - 1;
  const teamIds = isWhole ? union(tapped, tied) : tapped;

  return (
    <SheetBody
      title={t('title')}
      message={t('message')}
      onClose={onClose}
      actions={
        <ActionButton
          needsNetwork
          label={t('save')}
          disabled={!isWhole}
          pending={save.pending}
          onPress={() => save.run({id: tournament.id, teamIds}, onClose)}
        />
      }>
      <View>
        {tied.map(teamId => {
          const rank = teamIds.indexOf(teamId) + 1;
          return (
            <ListRow
              key={teamId}
              arrow={false}
              title={teamName(tournament, teamId)}
              leading={
                <View
                  className={clsx(
                    'h-10 w-10 items-center justify-center rounded-full',
                    rank ? 'bg-accent' : 'border border-dashed border-outline',
                  )}>
                  <Typography variant="subheading" tone="on-tile">
                    {rank || ''}
                  </Typography>
                </View>
              }
              onPress={() => setTapped(rank ? [teamId] : [...tapped, teamId])}
            />
          );
        })}
      </View>
      <ActionButton
        compact
        variant="tonal"
        icon={Shuffle}
        label={t('lots')}
        onPress={() => setTapped(shuffle(tied))}
      />
    </SheetBody>
  );
}

/** Asks the organiser for the order of entrants that nothing else separates. */
export const TieSheet = ({tie, ...sheet}: Props): ReactNode => (
  <BoardSheet {...sheet}>
    <TieForm tie={tie} {...sheet} />
  </BoardSheet>
);
