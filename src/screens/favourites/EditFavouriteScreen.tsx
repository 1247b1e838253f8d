import {favouriteRoutes} from '@hitoase/contract/favourites';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FormScreen} from '../../components/form/FormScreen';
import {
  useGenderConditionOptions,
  useRegionOptions,
} from '../../components/form/options';
import {SelectField} from '../../components/form/SelectField';
import {SportField} from '../../components/form/SportField';
import {useMe} from '../../hooks/account/useMe';
import {
  useCreateFavourite,
  useFavourites,
  useUpdateFavourite,
} from '../../hooks/favourites/useFavourites';
import {useSchemaForm} from '../../hooks/useSchemaForm';

/** Without an id, it adds a favourite. */
export function EditFavouriteScreen({
  route,
}: StaticScreenProps<{id: string} | undefined>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const id = route.params?.id;
  const saved = useFavourites().data?.find(favourite => favourite.id === id);
  const home = useMe().data?.region;
  const regions = useRegionOptions();
  const conditions = useGenderConditionOptions();
  const create = useCreateFavourite();
  const update = useUpdateFavourite();
  const form = useSchemaForm(
    favouriteRoutes.create.input,
    saved ?? {region: home, gender: 'any'},
    async (fields, changes) => {
      await (id ? update.attempt({...changes, id}) : create.attempt(fields));
      navigation.navigate('Favourites', undefined, {pop: true});
    },
  );

  return (
    <FormScreen
      form={form}
      title={t(id ? 'favourites.edit' : 'favourites.add')}
      action={t('actions.save')}>
      <SelectField
        control={form.control}
        name="region"
        label={t('filters.region')}
        options={regions}
      />
      <SportField control={form.control} name="sport" />
      <ChoiceField
        control={form.control}
        name="gender"
        label={t('favourites.gender')}
        hint={t('favourites.genderHint')}
        options={conditions}
      />
    </FormScreen>
  );
}
