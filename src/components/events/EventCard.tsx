import type {EventSummary} from '@hitoase/contract/events';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLiveCounts} from '../../hooks/events/useLiveCounts';
import {useOpenEvent} from '../../hooks/events/useOpenEvent';
import {SportTile} from '../art/SportTile';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {Photo} from '../images/Photo';
import {Tag} from '../Tag';
import {Typography} from '../Typography';
import {CapacityRing} from './CapacityRing';
import {EventHours} from './EventHours';
import {EventStatusTag} from './EventStatusTag';
import {Fee} from './Fee';
import {LevelTags} from './LevelTags';
import {MembersOnlyTag} from './MembersOnlyTag';

export function Places({event}: {event: EventSummary}): ReactNode {
  const {t} = useTranslation();
  const {joinedCount, capacity} = event;
  return event.isDrawn ? (
    <Typography variant="tag" tone="soft">
      {t('event.teams', {teams: joinedCount})}
    </Typography>
  ) : (
    <View className="flex-row items-center gap-1.5">
      <View className="pr-1.5">
        <Fee yen={event.feeYen} />
      </View>
      <CapacityRing taken={joinedCount} capacity={capacity} />
      <Typography variant="label">
        {joinedCount}
        <Typography variant="caption" tone="soft">
          /{capacity}
        </Typography>
      </Typography>
    </View>
  );
}

interface Props {
  event: EventSummary;
  /** For a list with no heading for each day. */
  dated?: boolean;
}

export const EventCard = memo(({event, dated}: Props): ReactNode => {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const {id, genderCondition, tournamentFormat, hasPlayoffs} = event;
  const [cover] = event.photos;
  useLiveCounts(id);

  return (
    <Card className="gap-3" onPress={() => openEvent(event)}>
      <View className="flex-row items-center gap-3.5">
        <View>
          <SportTile sport={event.sport} />
          {cover && (
            <Photo
              image={cover}
              size="thumbnail"
              badge="icon"
              className="absolute inset-0 rounded-[17px]"
            />
          )}
        </View>
        <View className="flex-1">
          <EventHours event={event} dated={dated} />
          <Typography variant="subheading" numberOfLines={2}>
            {event.title}
          </Typography>
          <View className="flex-row items-center gap-1">
            <Icon glyph={Location} tone="soft" size={14} />
            <Typography
              variant="caption"
              tone="soft"
              numberOfLines={1}
              className="flex-1">
              {event.venueName}
            </Typography>
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <EventStatusTag event={event} />
        {tournamentFormat && (
          <Tag
            icon={Cup}
            tone="price"
            label={t(
              `tournamentFormats.${hasPlayoffs ? 'playoffs' : tournamentFormat}`,
            )}
          />
        )}
        <MembersOnlyTag event={event} />
        <LevelTags event={event} />
        {genderCondition !== 'any' && (
          <Tag label={t(`genderConditions.${genderCondition}`)} />
        )}
        <View className="ml-auto">
          <Places event={event} />
        </View>
      </View>
    </Card>
  );
});
