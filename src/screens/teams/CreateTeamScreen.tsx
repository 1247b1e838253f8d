import {TEAM_NAME_MAX, teamRoutes} from '@hitoase/contract/teams';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/form/FormScreen';
import {useSportOptions} from '../../components/form/options';
import {PhotoField} from '../../components/form/PhotoField';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {useCreateTeam} from '../../hooks/teams/useTeamActions';
import {useGoBack} from '../../hooks/useGoBack';
import {useSchemaForm} from '../../hooks/useSchemaForm';

export function CreateTeamScreen(): ReactNode {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const sports = useSportOptions();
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
      <SelectField
        control={form.control}
        name="sport"
        label={t('form.sport')}
        hint={t('teams.sportIsFixed')}
        options={sports}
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
