import {
  endOfStartDay,
  tournamentRoutes,
  type Tournament,
  type TournamentFields,
} from '@hitoase/contract/tournaments';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTournament} from '../../hooks/tournaments/useTournament';
import {useTournamentWrite} from '../../hooks/tournaments/useTournamentWrite';
import {TournamentForm} from './components/TournamentForm';
import {WithTournament} from './components/WithTournament';

function fieldsOf(tournament: Tournament): TournamentFields {
  const {endsAt, ...fields} = tournamentRoutes.create.input.parse(tournament);
  const isDefault = endsAt === endOfStartDay(fields.startsAt);
  return {...fields, endsAt: isDefault ? null : endsAt};
}

export function EditTournamentScreen({
  route: {params},
}: StaticScreenProps<{id: string}>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {query} = useTournament(params.id);
  const edit = useTournamentWrite('edit');
  return (
    <WithTournament query={query}>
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
    </WithTournament>
  );
}
