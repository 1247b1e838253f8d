import type {MapSpot} from '@hitoase/contract/discovery';
import {useIsFocused} from '@react-navigation/native';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EventsByDay} from '../../../components/events/EventsByDay';
import {IconButton} from '../../../components/IconButton';
import {Typography} from '../../../components/Typography';
import {usePinEvents} from '../../../hooks/discovery/usePinEvents';
import {useAndroidBack} from '../../../hooks/useAndroidBack';
import {useBottomClearance} from '../../../hooks/useBottomClearance';
import {useColours} from '../../../hooks/useTheme';
import {useOnline} from '../../../store/connection';
import {useFilters} from '../../../store/filters';

interface Props {
  pin: MapSpot;
  onClose: () => void;
}

/** Enough for a title of two lines and two rows of tags. */
const ONE_CARD_HEIGHT = 280;
/** The second card shows in part, which says that the list scrolls. */
const LIST_HEIGHT = 380;

/** A pin's events, over the foot of the map, which stays usable. */
export function PinEvents({pin, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const {shadow} = useColours();
  const clearance = useBottomClearance();
  const {date} = useFilters();
  const {events, count} = usePinEvents(pin);
  const bannered = !useOnline() || events.error;
  useAndroidBack(useIsFocused(), onClose);
  return (
    <View
      className="absolute inset-x-0 bottom-0 max-h-[64%] rounded-t-3xl border-t border-rim bg-page"
      style={{
        height:
          clearance + (count > 1 || bannered ? LIST_HEIGHT : ONE_CARD_HEIGHT),
        boxShadow: `0 -4px 24px ${shadow}`,
      }}>
      <View className="flex-row items-center pl-5 pr-2.5 pt-2">
        <Typography role="heading" variant="heading" className="flex-1">
          {t('map.here', {count})}
        </Typography>
        <IconButton
          icon={CloseCircle}
          variant="plain"
          label={t('actions.close')}
          onPress={onClose}
        />
      </View>
      <EventsByDay
        compact
        query={events}
        day={date}
        empty={<Typography tone="soft">{t('map.gone')}</Typography>}
      />
    </View>
  );
}
