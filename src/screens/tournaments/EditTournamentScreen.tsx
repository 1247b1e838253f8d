import {
  chosenEnd,
  tournamentRoutes,
  type Tournament,
  type TournamentFields,
} from '@hitoase/contract/tournaments';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LoadedScreen} from '../../components/states/LoadedScreen';
import {FormSkeleton} from '../../components/states/Skeleton';
import {useTournament} from '../../hooks/tournaments/useTournament';
import {useTournamentWrite} from '../../hooks/tournaments/useTournamentWrite';
import {TournamentForm} from './components/TournamentForm';

const fieldsOf = (tournament: Tournament): TournamentFields => ({
  ...tournamentRoutes.create.input.parse(tournament),
  endsAt: chosenEnd(tournament),
});

export function EditTournamentScreen({
  route: {params},
}: StaticScreenProps<{id: string}>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {query} = useTournament(params.id);
  const edit = useTournamentWrite('edit');
  return (
    <LoadedScreen
      query={query}
      title={t('tournament.edit')}
      skeleton={<FormSkeleton />}>
      {tournament => (
        <TournamentForm
          title={t('tournament.edit')}
          defaults={fieldsOf(tournament)}
          save={async fields => {
            await edit.attempt({...fields, id: params.id});
            navigation.navigate('TournamentDetail', params, {pop: true});
          }}
        />
      )}
    </LoadedScreen>
  );
}
