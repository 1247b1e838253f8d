import {isInJapan, type Coordinates} from '@hitoase/contract/regions';
import {place, VENUE_NAME_MAX, type Place} from '@hitoase/contract/venues';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {useRegionOptions} from '../../components/form/options';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {PinnedMap} from '../../components/map/PinnedMap';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useSuggestedRegion} from '../../hooks/venues/useSuggestedRegion';
import {useVenueRequest} from '../../store/venueRequest';

const naming = place.pick({name: true, region: true});

export function VenuePinScreen({
  route: {params: start},
}: StaticScreenProps<Place & {zoom?: number}>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'venue'});
  const navigation = useNavigation();
  const {answer, from} = useVenueRequest();
  const regions = useRegionOptions();
  const [{lat, lng}, setPin] = useState<Coordinates>(start);
  const inJapan = isInJapan({lat, lng});
  const suggested = useSuggestedRegion(start, {lat, lng});
  const {control, setValue, submit} = useSchemaForm(
    naming,
    start,
    async named => {
      answer?.({...named, lat, lng});
      if (from) {
        navigation.dispatch(StackActions.popTo(from.name, from.params));
      }
    },
  );

  useEffect(() => {
    if (suggested.region) {
      setValue('region', suggested.region);
    }
  }, [suggested.region, setValue]);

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
        <SelectField
          control={control}
          name="region"
          label={t('region')}
          options={regions}
        />
        <ActionButton
          label={t(inJapan ? 'use' : 'outsideJapan')}
          disabled={!inJapan}
          pending={suggested.pending}
          onPress={submit}
        />
      </BottomBar>
    </Screen>
  );
}
