import {
  TEAM_NAME_MAX,
  teamRoutes,
  type TeamDetail,
} from '@hitoase/contract/teams';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/form/FormScreen';
import {PhotoField} from '../../components/form/PhotoField';
import {TextField} from '../../components/form/TextField';
import {LoadedScreen} from '../../components/states/LoadedScreen';
import {FormSkeleton} from '../../components/states/Skeleton';
import {useTeam} from '../../hooks/teams/useTeam';
import {useUpdateTeam} from '../../hooks/teams/useTeamActions';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {RecruitingFields} from './components/RecruitingFields';

function EditForm({
  team: {id, name, photo, currentPhoto, recruiting, region, about},
}: {
  team: TeamDetail;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateTeam();
  const form = useSchemaForm(
    teamRoutes.update.input,
    {id, name, photoId: photo?.id, recruiting, region, about},
    async (_, changes) => {
      await update.attempt({...changes, id});
      navigation.dispatch(StackActions.popTo('Team', {id}));
    },
  );

  return (
    <FormScreen form={form} title={t('teams.edit')} action={t('actions.save')}>
      <TextField
        control={form.control}
        name="name"
        label={t('teams.name')}
        max={TEAM_NAME_MAX}
      />
      <PhotoField
        form={form}
        name="photoId"
        label={t('teams.photo')}
        optional
        initial={photo}
        current={currentPhoto}
      />
      <RecruitingFields control={form.control} />
    </FormScreen>
  );
}

export function EditTeamScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {t} = useTranslation();
  return (
    <LoadedScreen
      title={t('teams.edit')}
      query={useTeam(route.params.id)}
      skeleton={<FormSkeleton />}>
      {team => <EditForm team={team} />}
    </LoadedScreen>
  );
}
