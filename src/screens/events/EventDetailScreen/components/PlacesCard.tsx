import {isGoingAhead, type EventDetail} from '@hitoase/contract/events';
import {useNavigation} from '@react-navigation/native';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../../components/Avatar';
import {Card} from '../../../../components/Card';
import {CapacityRing} from '../../../../components/events/CapacityRing';
import {Icon} from '../../../../components/Icon';
import {Typography} from '../../../../components/Typography';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';

export function PlacesCard({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event'});
  const navigation = useNavigation();
  const {id, joinedCount, waitlistCount, capacity, entrants} = event;
  const faces = useIsNarrow() ? 1 : 3;
  const left = capacity - joinedCount;
  const full =
    waitlistCount > 0 ? t('fullAndWaiting', {count: waitlistCount}) : t('full');

  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('Entrants', {id})}>
      <CapacityRing taken={joinedCount} capacity={capacity} size={40} />
      <View className="flex-1">
        <Typography variant="label">
          {t('joinedOf', {joinedCount, capacity})}
        </Typography>
        {isGoingAhead(event) && (
          <Typography variant="caption" tone={left > 3 ? 'soft' : 'warning'}>
            {left > 0 ? t('placesLeft', {count: left}) : full}
          </Typography>
        )}
      </View>
      <View className="flex-row items-center pl-2">
        {entrants.slice(0, faces).map(entrant => (
          <View
            key={entrant.id}
            className="-ml-2 rounded-full border-2 border-card">
            <Avatar of={entrant} size={28} />
          </View>
        ))}
        {joinedCount > faces && (
          <View
            aria-hidden
            className="-ml-2 h-8 min-w-8 items-center justify-center rounded-full border-2 border-card bg-raised px-1">
            <Typography variant="tag" allowFontScaling={false}>
              +{joinedCount - faces}
            </Typography>
          </View>
        )}
        <Icon glyph={ArrowRight2} tone="soft" size={16} />
      </View>
    </Card>
  );
}
