import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import union from 'lodash/union';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {useRegionOptions} from '../../../components/form/options';
import {PickerBox} from '../../../components/form/PickerBox';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useSheet} from '../../../hooks/useSheet';
import type {PinRegion} from '../../../hooks/venues/usePinRegion';

/** A picker, or near a border a chip for each side. */
export function PinRegionField({
  region,
  candidates,
  pending,
  choose,
}: PinRegion): ReactNode {
  const {t} = useTranslation();
  const options = useRegionOptions();
  const [sheet, openSheet] = useSheet();
  const label = t('venue.region');
  const nearBorder = candidates.length > 1;
  const question = t(nearBorder ? 'venue.nearBorder' : 'venue.regionUnknown');
  return (
    <FieldFrame
      label={label}
      hint={region || (pending && !nearBorder) ? undefined : question}>
      {nearBorder ? (
        <View
          role="radiogroup"
          aria-label={label}
          className="flex-row flex-wrap gap-2 py-0.5">
          {union(candidates, region && [region]).map(candidate => (
            <Chip
              key={candidate}
              role="radio"
              label={t(`regions.${candidate}`)}
              selected={candidate === region}
              aria-checked={candidate === region}
              onPress={() => choose(candidate)}
            />
          ))}
          <Chip
            label={t('venue.otherRegion')}
            trailingIcon={ArrowDown2}
            onPress={openSheet}
          />
        </View>
      ) : (
        <PickerBox
          label={label}
          text={region && t(`regions.${region}`)}
          icon={ArrowDown2}
          onPress={openSheet}
        />
      )}
      <OptionSheet
        {...sheet}
        title={label}
        options={options}
        value={region}
        onPick={choose}
      />
    </FieldFrame>
  );
}
