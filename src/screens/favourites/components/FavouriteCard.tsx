import type {Favourite} from '@hitoase/contract/favourites';
import {useNavigation} from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SportTile} from '../../../components/art/SportTile';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {Toggle} from '../../../components/Toggle';
import {
  useRemoveFavourite,
  useUpdateFavourite,
} from '../../../hooks/favourites/useFavourites';
import {useOnline} from '../../../store/connection';

export function FavouriteCard({
  favourite: {id, region, sport, gender, notify},
}: {
  favourite: Favourite;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const update = useUpdateFavourite();
  const remove = useRemoveFavourite();
  const title = t(`sports.${sport}`);
  const caption = `${t(`regions.${region}`)} · ${t(`genderConditions.${gender}`)}`;
  const name = `${title} · ${caption}`;
  const question = {
    title: t('favourites.deleteTitle'),
    message: name,
    action: t('favourites.delete'),
    destructive: true,
  };
  return (
    <Card rows>
      <ListRow
        leading={<SportTile sport={sport} size={52} />}
        title={title}
        caption={caption}
        onPress={() => navigation.navigate('EditFavourite', {id})}
        control={
          <IconButton
            variant="page"
            icon={Trash}
            label={`${question.action}: ${name}`}
            disabled={!online || remove.pending}
            onPress={() => remove.confirmThenRun(question, {id})}
          />
        }
      />
      <View className="mt-2 border-t border-line pt-1">
        <ListRow
          title={t('favourites.notify')}
          control={
            <Toggle
              label={`${t('favourites.notify')}: ${name}`}
              on={update.pending ? !notify : notify}
              disabled={!online}
              onChange={on => update.pending || update.run({id, notify: on})}
            />
          }
        />
      </View>
    </Card>
  );
}
