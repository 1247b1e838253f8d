import {TEAM_NAME_MAX, teamRoutes} from '@hitoase/contract/teams';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/form/FormScreen';
import {PhotoField} from '../../components/form/PhotoField';
import {SportField} from '../../components/form/SportField';
import {TextField} from '../../components/form/TextField';
import {useCreateTeam} from '../../hooks/teams/useTeamActions';
import {useGoBack} from '../../hooks/useGoBack';
import {useSchemaForm} from '../../hooks/useSchemaForm';

export function CreateTeamScreen(): ReactNode {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const create = useCreateTeam();
  const form = useSchemaForm(
    teamRoutes.create.input,
    {name: ''},
    async team => {
      await create.attempt(team);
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
    </FormScreen>
  );
}
