import {place, type Place} from '@hitoase/contract/venues';
import {useNavigation, useRoute} from '@react-navigation/native';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type {ReactNode} from 'react';
import {useController, type FieldValues, type Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../translations/formats';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {useVenueRequest} from '../../store/venueRequest';
import {FieldFrame} from '../form/FieldFrame';
import {PickerBox} from '../form/PickerBox';
import {PinnedMap} from '../map/PinnedMap';
import {Touchable} from '../Touchable';

interface Props<Values extends FieldValues, Parsed> {
  form: SchemaForm<Values, Parsed>;
  /** The field that holds the venue's name. */
  name: Path<Values>;
}

/** Fills a form's venue, `lat`, `lng` and `region` by search or by pin. */
export function VenueField<Values extends Omit<Place, 'name'>, Parsed>({
  form: {control},
  name,
}: Props<Values, Parsed>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const {field: venue, fieldState} = useController({control, name});
  // `Path` can't see the keys that a generic form is known to have.
  const lat = useController({control, name: 'lat' as Path<Values>}).field;
  const lng = useController({control, name: 'lng' as Path<Values>}).field;
  const region = useController({control, name: 'region' as Path<Values>}).field;
  const {data: current} = place.safeParse({
    name: venue.value,
    lat: lat.value,
    lng: lng.value,
    region: region.value,
  });

  function answer(picked: Place): void {
    lat.onChange(picked.lat);
    lng.onChange(picked.lng);
    region.onChange(picked.region);
    venue.onChange(picked.name);
  }

  function openPicker(atPin?: Place): void {
    useVenueRequest.setState({current, answer, from: route});
    if (atPin) {
      navigation.navigate('VenuePin', atPin);
    } else {
      navigation.navigate('VenueSearch');
    }
  }

  return (
    <FieldFrame label={t('venue.label')} error={fieldState.error}>
      <PickerBox
        label={t('venue.label')}
        text={current && dotted(current.name, t(`regions.${current.region}`))}
        placeholder={t('venue.placeholder')}
        icon={Location}
        error={fieldState.error}
        onPress={() => openPicker()}
      />
      {current && (
        <Touchable
          aria-label={t('venue.movePin')}
          onPress={() => openPicker(current)}>
          <PinnedMap
            at={current}
            label={t('venue.map')}
            className="h-28 rounded-2xl"
          />
        </Touchable>
      )}
    </FieldFrame>
  );
}
