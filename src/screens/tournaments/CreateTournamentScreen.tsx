import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateTournament} from '../../hooks/tournaments/useCreateTournament';
import {TournamentForm} from './components/TournamentForm';

export function CreateTournamentScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const create = useCreateTournament();
  return (
    <TournamentForm
      asksFormat
      title={t('tournament.host')}
      defaults={{
        name: '',
        format: 'knockout',
        maxTeams: '8',
        venue: '',
        genderCondition: 'any',
      }}
      save={async fields => {
        const {id} = await create.attempt(fields);
        navigation.dispatch(StackActions.replace('TournamentDetail', {id}));
      }}
    />
  );
}
