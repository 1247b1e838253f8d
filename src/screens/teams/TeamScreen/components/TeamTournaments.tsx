import type {TeamTournament} from '@hitoase/contract/tournamentState';
import {useNavigation} from '@react-navigation/native';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../../../translations/formats';
import {Card} from '../../../../components/Card';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Loaded} from '../../../../components/states/Loaded';
import {RowsSkeleton} from '../../../../components/states/Skeleton';
import {Tag} from '../../../../components/Tag';
import {useTeamTournaments} from '../../../../hooks/tournaments/useTeamTournaments';
import {useDates} from '../../../../hooks/useDates';
import {useIsPast} from '../../../../store/clock';

const tones = {
  pending: 'warning',
  accepted: 'accent-text',
  running: 'success',
  finished: 'soft',
  cancelled: 'error',
  champion: 'accent-text',
} as const;

function TournamentRow(tournament: TeamTournament): ReactNode {
  const {t} = useTranslation();
  const {format} = useDates();
  const navigation = useNavigation();
  const {id, status, entryStatus, isChampion} = tournament;
  const drawnEarly = !useIsPast(tournament.startsAt) && status === 'running';
  const stage = status === 'entry' || drawnEarly ? entryStatus : status;
  const tag = isChampion ? 'champion' : stage;
  return (
    <ListRow
      leading={<IconDisc icon={Cup} accent={isChampion} />}
      title={tournament.name}
      caption={dotted(format(tournament.startsAt, 'day'), tournament.venue)}
      note={<Tag tone={tones[tag]} label={t(`tournament.tags.${tag}`)} />}
      onPress={() => navigation.navigate('TournamentDetail', {id})}
    />
  );
}

export function TeamTournaments({teamId}: {teamId: string}): ReactNode {
  const {t} = useTranslation();
  const query = useTeamTournaments(teamId);
  return (
    <View>
      <SectionHeader title={t('tournament.ofTeam.title')} />
      <Loaded compact query={query} skeleton={<RowsSkeleton rows={1} />}>
        {tournaments => (
          <Card rows>
            {tournaments.map(tournament => (
              <TournamentRow key={tournament.id} {...tournament} />
            ))}
            {tournaments.length === 0 && (
              <ListRow
                leading={<IconDisc icon={Cup} />}
                title={t('tournament.ofTeam.none')}
                caption={t('tournament.ofTeam.noneMessage')}
              />
            )}
            {query.hasNextPage && (
              <ListRow
                tone="accent-text"
                title={t('actions.showMore')}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </Card>
        )}
      </Loaded>
    </View>
  );
}
