import {regionCentres} from '@hitoase/contract/regions';
import type {Venue} from '@hitoase/contract/venues';
import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import SearchStatus from 'iconsax-react-nativejs/dist/esm/SearchStatus';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../translations/formats';
import {Card} from '../../components/Card';
import {CardSlice} from '../../components/CardSlice';
import {SearchBox} from '../../components/form/SearchBox';
import {IconDisc} from '../../components/IconDisc';
import {ListRow} from '../../components/ListRow';
import {RecycledList} from '../../components/RecycledList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {EmptyState} from '../../components/states/EmptyState';
import {Loaded} from '../../components/states/Loaded';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {RowsSkeleton} from '../../components/states/Skeleton';
import {GUTTER} from '../../constants/layout';
import {useMe} from '../../hooks/account/useMe';
import {useBottomClearance} from '../../hooks/useBottomClearance';
import {useVenueSearch} from '../../hooks/venues/useVenueSearch';
import {useVenueRequest} from '../../store/venueRequest';

const CITY_ZOOM = 10;

export function VenueSearchScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();
  const {current} = useVenueRequest();
  const region = useMe().data?.region ?? 'tokyo';
  const [sought, setSought] = useState('');
  const venues = useVenueSearch(sought);
  const list = useRef<FlashListRef<Venue>>(null);

  function search(query: string): void {
    setSought(query);
    list.current?.scrollToTop({animated: false});
  }

  const dropPin = (): void =>
    navigation.navigate('VenuePin', {
      ...(current ?? {region, ...regionCentres[region]}),
      name: sought || (current?.name ?? ''),
      zoom: CITY_ZOOM,
    });

  function captionOf({city, used, ...venue}: Venue): string {
    const prefecture = t(`regions.${venue.region}`);
    return dotted(
      used && t('venue.used'),
      city ? t('venue.address', {city, region: prefecture}) : prefecture,
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('venue.label')} />
      <View className="gap-3 px-5 pb-2">
        <SearchBox label={t('venue.search')} onSearch={search} />
        {venues.data && <OfflineBanner />}
        <Card rows>
          <ListRow
            leading={<IconDisc accent icon={Gps} />}
            title={t('venue.dropPin')}
            caption={t('venue.dropPinCaption')}
            onPress={dropPin}
          />
        </Card>
      </View>
      <RecycledList
        ref={list}
        data={venues.data}
        keyExtractor={({id}) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingHorizontal: GUTTER, paddingBottom}}
        onEndReached={() =>
          venues.hasNextPage &&
          void venues.fetchNextPage({cancelRefetch: false})
        }
        renderItem={({item: venue, index}) => (
          <CardSlice index={index} of={venues.data}>
            <ListRow
              leading={<IconDisc icon={venue.used ? Clock : Location} />}
              title={venue.name}
              caption={captionOf(venue)}
              onPress={() => navigation.navigate('VenuePin', venue)}
            />
          </CardSlice>
        )}
        ListEmptyComponent={
          <View className="pt-1">
            <Loaded compact query={venues} skeleton={<RowsSkeleton />}>
              {() => (
                <EmptyState
                  compact
                  icon={SearchStatus}
                  title={t('venue.none')}
                  message={t('venue.noneMessage')}
                />
              )}
            </Loaded>
          </View>
        }
      />
    </Screen>
  );
}
