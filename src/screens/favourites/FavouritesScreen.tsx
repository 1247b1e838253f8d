import {FAVOURITES_MAX} from '@hitoase/contract/favourites';
import {useNavigation} from '@react-navigation/native';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {EmptyState} from '../../components/states/EmptyState';
import {Loaded} from '../../components/states/Loaded';
import {RowsSkeleton} from '../../components/states/Skeleton';
import {StaleBanner} from '../../components/states/StaleBanner';
import {useFavourites} from '../../hooks/favourites/useFavourites';
import {FavouriteCard} from './components/FavouriteCard';

export function FavouritesScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'favourites'});
  const navigation = useNavigation();
  const query = useFavourites();
  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={
          query.data &&
          t('used', {used: query.data.length, limit: FAVOURITES_MAX})
        }
      />
      <StaleBanner query={query} />
      <ScrollBody onRefresh={query.refetch}>
        <Loaded query={query} skeleton={<RowsSkeleton rows={2} />}>
          {favourites =>
            favourites.length > 0 ? (
              favourites.map(favourite => (
                <FavouriteCard key={favourite.id} favourite={favourite} />
              ))
            ) : (
              <EmptyState
                icon={Heart}
                title={t('empty')}
                message={t('emptyMessage')}
              />
            )
          }
        </Loaded>
      </ScrollBody>
      <BottomBar>
        <ActionButton
          needsNetwork
          label={t('add')}
          onPress={() => navigation.navigate('EditFavourite')}
        />
      </BottomBar>
    </Screen>
  );
}
