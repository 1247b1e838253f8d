import {isGoingAhead, type EventDetail} from '@hitoase/contract/events';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../../../translations/formats';
import {Places} from '../../../../components/events/EventCard';
import {EventHours} from '../../../../components/events/EventHours';
import {JoinButton} from '../../../../components/events/JoinButton';
import {MembersOnlyTag} from '../../../../components/events/MembersOnlyTag';
import {
  statusTagOf,
  statusTones,
} from '../../../../components/events/statusTag';
import {Tag} from '../../../../components/Tag';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';
import {useEvent} from '../../../../hooks/events/useEvent';
import {useIsPast} from '../../../../store/clock';

function Summary({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation();
  const count = event.laterWeeks;
  const tag = statusTagOf(event);
  return (
    <View className="gap-2">
      <View>
        <EventHours event={event} dated />
        <Typography variant="subheading" numberOfLines={2}>
          {event.title}
        </Typography>
        <Typography variant="caption" tone="soft" numberOfLines={2}>
          {dotted(event.venueName, count > 0 && t('series.tag', {count}))}
        </Typography>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <View className="grow">
          <Places event={event} />
        </View>
        <MembersOnlyTag event={event} />
        {tag && (
          <Tag label={t(`event.statusTags.${tag}`)} tone={statusTones[tag]} />
        )}
      </View>
    </View>
  );
}

function Join({event}: {event: EventDetail}): ReactNode {
  const started = useIsPast(event.startsAt);
  return (
    isGoingAhead(event) &&
    !started &&
    !event.myEntry && <JoinButton compact event={event} />
  );
}

interface Props {
  eventId: string;
  /** Shown until the event has loaded. */
  text: string | null;
}

/** A team's event in its chat, with live counts. */
export function EventMessage({eventId: id, text}: Props): ReactNode {
  const navigation = useNavigation();
  const {data: event} = useEvent(id);
  return (
    <View className="gap-3 rounded-[20px] border border-rim bg-card p-3.5">
      <Touchable
        className="min-h-24"
        onPress={() => navigation.navigate('EventDetail', {id}, {pop: true})}>
        {event ? <Summary event={event} /> : <Typography>{text}</Typography>}
      </Touchable>
      {event && <Join event={event} />}
    </View>
  );
}
