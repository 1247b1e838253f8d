import type {Place} from '@hitoase/contract/venues';
import type {StaticScreenProps} from '@react-navigation/native';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {MapSurface} from '../../components/map/MapSurface';
import {STREET_ZOOM} from '../../components/map/PinnedMap';
import {VenuePin} from '../../components/map/VenuePin';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {MapHandle} from '../../device/map';
import {openInMaps} from '../../device/openInMaps';
import {popToast} from '../../utils/toast';

export function VenueMapScreen({
  route: {params: venue},
}: StaticScreenProps<Place>): ReactNode {
  const {t} = useTranslation();
  const map = useRef<MapHandle>(null);
  const {name, region, lat, lng} = venue;
  const camera = {lat, lng, zoom: STREET_ZOOM};
  const pin = {
    key: 'venue',
    lat,
    lng,
    label: name,
    look: <VenuePin />,
    onPress: () => map.current?.moveTo(camera),
  };
  const open = (): void =>
    void openInMaps(venue).catch(() => popToast(t('states.failed'), 'error'));

  return (
    <Screen>
      <ScreenHeader title={name} subtitle={t(`regions.${region}`)} />
      <View className="flex-1 overflow-hidden rounded-t-3xl bg-raised">
        <MapSurface
          ref={map}
          label={t('venue.map')}
          initialCamera={camera}
          markers={[pin]}
        />
      </View>
      <BottomBar>
        <ActionButton
          label={t('venue.openInMaps')}
          icon={Routing}
          onPress={open}
        />
      </BottomBar>
    </Screen>
  );
}
