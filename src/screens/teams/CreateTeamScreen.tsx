import type {Sport} from '@hitoase/contract/sports';
import {TEAM_NAME_MAX, teamRoutes} from '@hitoase/contract/teams';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/form/FormScreen';
import {PhotoField} from '../../components/form/PhotoField';
import {SportField} from '../../components/form/SportField';
import {TextField} from '../../components/form/TextField';
import {useMe} from '../../hooks/account/useMe';
import {useCreateTeam} from '../../hooks/teams/useTeamActions';
import {useEnterTeam} from '../../hooks/tournaments/useEnterTeam';
import {useGoBack} from '../../hooks/useGoBack';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {RecruitingFields} from './components/RecruitingFields';

/** Opened from a tournament, it makes a team of that sport and enters it. */
type Props = StaticScreenProps<
  {tournamentId: string; sport: Sport} | undefined
>;

export function CreateTeamScreen({route: {params}}: Props): ReactNode {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const create = useCreateTeam();
  const enter = useEnterTeam();
  const {data: me} = useMe();
  const form = useSchemaForm(
    teamRoutes.create.input,
    {
      name: '',
      sport: params?.sport,
      recruiting: false,
      region: me?.region,
      about: '',
    },
    async team => {
      const {id: teamId} = await create.attempt(team);
      if (params?.tournamentId) {
        enter.run({id: params.tournamentId, teamId});
      }
      goBack();
    },
  );

  return (
    <FormScreen
      form={form}
      title={t('teams.create')}
      action={t('actions.save')}>
      <TextField
        control={form.control}
        name="name"
        label={t('teams.name')}
        max={TEAM_NAME_MAX}
      />
      <SportField
        control={form.control}
        name="sport"
        hint={t('teams.sportIsFixed')}
      />
      <PhotoField
        form={form}
        name="photoId"
        label={t('teams.photo')}
        optional
      />
      <RecruitingFields control={form.control} />
    </FormScreen>
  );
}
