import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHostRecord} from '../../hooks/discovery/useHostRecord';
import {useOpenEvent} from '../../hooks/events/useOpenEvent';
import {useDates} from '../../hooks/useDates';
import {SportTile} from '../art/SportTile';
import {FirstFew} from '../FirstFew';
import {ListRow} from '../ListRow';
import {Tag} from '../Tag';
import {Typography} from '../Typography';

interface Props {
  hostId: string;
  /** The event that is already on screen. */
  exceptEventId?: string;
  onOpenEvent?: () => void;
}

/** When a host joined, what they have held and what comes next. Nothing for anyone else. */
export function HostRecord({
  hostId,
  exceptEventId,
  onOpenEvent,
}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'hostRecord'});
  const {format} = useDates();
  const openEvent = useOpenEvent();
  const {data: record} = useHostRecord(hostId);
  if (!record?.joinedAt) {
    return null;
  }
  const upcoming = record.upcoming.filter(({id}) => id !== exceptEventId);
  return (
    <View className="gap-3 py-1.5">
      <View className="flex-row flex-wrap gap-1.5">
        <Tag icon={Calendar} label={t('joined', {joinedAt: record.joinedAt})} />
        <Tag icon={TickCircle} label={t('held', {count: record.eventsHeld})} />
      </View>
      {upcoming.length > 0 && (
        <View>
          <Typography variant="caption" tone="soft">
            {t(exceptEventId ? 'alsoHosting' : 'upcoming')}
          </Typography>
          <FirstFew count={2}>
            {upcoming.map(event => (
              <ListRow
                key={event.id}
                leading={<SportTile sport={event.sport} size={40} />}
                title={event.title}
                caption={format(event.startsAt, 'dayTime')}
                onPress={() => {
                  onOpenEvent?.();
                  openEvent(event);
                }}
              />
            ))}
          </FirstFew>
        </View>
      )}
    </View>
  );
}
