import type {Place} from '@hitoase/contract/venues';
import {useNavigation} from '@react-navigation/native';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Maximize4 from 'iconsax-react-nativejs/dist/esm/Maximize4';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {IconDisc} from '../IconDisc';
import {ListRow} from '../ListRow';
import {PinnedMap} from '../map/PinnedMap';
import {Touchable} from '../Touchable';

interface Props {
  name: string;
  at: Omit<Place, 'name'>;
}

/** A venue's row and a map that opens full screen, for a card of rows. */
export function VenueFacts({name, at: {lat, lng, region}}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        leading={<IconDisc icon={Location} />}
        title={name}
        caption={t(`regions.${region}`)}
      />
      <Touchable
        aria-label={t('venue.openMap')}
        className="mb-2 mt-1.5"
        onPress={() =>
          navigation.navigate('VenueMap', {name, lat, lng, region})
        }>
        <PinnedMap
          at={{lat, lng}}
          label={t('venue.map')}
          className="h-28 rounded-2xl"
        />
        <View className="absolute right-2 top-2 rounded-full bg-card p-2">
          <Icon glyph={Maximize4} size={16} />
        </View>
      </Touchable>
    </>
  );
}
