import {isInJapan, type Coordinates} from '@hitoase/contract/regions';
import {place, VENUE_NAME_MAX, type Place} from '@hitoase/contract/venues';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {TextField} from '../../components/form/TextField';
import {PinnedMap} from '../../components/map/PinnedMap';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {usePinRegion} from '../../hooks/venues/usePinRegion';
import {useVenueRequest} from '../../store/venueRequest';
import {PinRegionField} from './components/PinRegionField';

const nameSchema = place.pick({name: true});

export function VenuePinScreen({
  route: {params: start},
}: StaticScreenProps<Place & {zoom?: number}>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'venue'});
  const navigation = useNavigation();
  const {answer, from} = useVenueRequest();
  const [{lat, lng}, setPin] = useState<Coordinates>(start);
  const inJapan = isInJapan({lat, lng});
  const pinRegion = usePinRegion(start, {lat, lng});
  const {region, pending} = pinRegion;
  const {control, submit} = useSchemaForm(nameSchema, start, async ({name}) => {
    if (region && from) {
      answer?.({name, region, lat, lng});
      navigation.dispatch(StackActions.popTo(from.name, from.params));
    }
  });

  return (
    <Screen>
      <ScreenHeader title={t('checkPin')} subtitle={t('dragHint')} />
      <PinnedMap
        at={{lat, lng}}
        zoom={start.zoom}
        label={t('map')}
        onMove={setPin}
        className="flex-1 rounded-t-3xl"
      />
      <BottomBar>
        <TextField
          control={control}
          name="name"
          label={t('name')}
          placeholder={t('nameExample')}
          max={VENUE_NAME_MAX}
        />
        <PinRegionField {...pinRegion} />
        <ActionButton
          label={t(inJapan ? 'use' : 'outsideJapan')}
          disabled={!inJapan || !region}
          pending={pending}
          onPress={submit}
        />
      </BottomBar>
    </Screen>
  );
}
