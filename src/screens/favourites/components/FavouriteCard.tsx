import type {Favourite} from '@hitoase/contract/favourites';
import {useNavigation} from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../../translations/formats';
import {SportTile} from '../../../components/art/SportTile';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  useRemoveFavourite,
  useUpdateFavourite,
} from '../../../hooks/favourites/useFavourites';
import {useFavouriteWords} from '../../../hooks/favourites/useFavouriteWords';
import {useOnline} from '../../../store/connection';

export function FavouriteCard({favourite}: {favourite: Favourite}): ReactNode {
  const {id, sport, notify} = favourite;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const update = useUpdateFavourite();
  const remove = useRemoveFavourite();
  const {title, caption} = useFavouriteWords(favourite);
  const name = dotted(title, caption);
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
        <SwitchRow
          title={t('favourites.notify')}
          label={`${t('favourites.notify')}: ${name}`}
          on={notify}
          pending={update.pending}
          onChange={on => update.run({id, notify: on})}
        />
      </View>
    </Card>
  );
}
