import type {
  Notification,
  NotificationKind,
} from '@hitoase/contract/notifications';
import {useLinkTo} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Bell from 'iconsax-react-nativejs/dist/esm/Notification';
import People from 'iconsax-react-nativejs/dist/esm/People';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import UserMinus from 'iconsax-react-nativejs/dist/esm/UserMinus';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import type {Glyph} from '../../../components/Icon';
import {IconDisc} from '../../../components/IconDisc';
import {Tag} from '../../../components/Tag';
import {Typography} from '../../../components/Typography';
import {useDates} from '../../../hooks/useDates';
import {notificationPath} from '../../../utils/notificationPath';

interface Props {
  notification: Notification;
  isNew: boolean;
}

const kindIcons: Partial<Record<NotificationKind, Glyph>> = {
  announcement: VolumeHigh,
  'entrant-joined': UserAdd,
  'entrant-cancelled': UserMinus,
  'entrant-removed': CalendarRemove,
  'event-cancelled': CalendarRemove,
  'event-changed': CalendarEdit,
  'event-reminder': Clock,
  'favourite-match': Heart,
  'waitlist-promoted': CalendarTick,
};

const iconOf = ({kind, tournamentId, eventId, teamId}: Notification): Glyph =>
  kindIcons[kind] ||
  (tournamentId && Cup) ||
  (eventId && Calendar) ||
  (teamId && People) ||
  Bell;

export function NotificationCard({notification, isNew}: Props): ReactNode {
  const {t} = useTranslation();
  const {format, nearDay} = useDates();
  const linkTo = useLinkTo();
  const {title, body, gone, createdAt} = notification;
  const path = !gone && notificationPath(notification);
  return (
    <Card
      className="mb-3 flex-row items-start gap-3"
      onPress={path ? () => linkTo(path) : undefined}>
      <IconDisc icon={iconOf(notification)} accent={isNew} />
      <View className="flex-1 gap-0.5">
        <Typography variant="label">{title}</Typography>
        <Typography tone="soft">{body}</Typography>
        {gone && (
          <Typography variant="tag" tone="warning" className="py-0.5">
            {t(`notifications.gone.${gone}`)}
          </Typography>
        )}
        <View className="flex-row items-center justify-between">
          <Typography variant="caption" tone="soft">
            {nearDay(createdAt) ?? format(createdAt, 'day')}{' '}
            {format(createdAt, 'time')}
          </Typography>
          {isNew && <Tag tone="accent-text" label={t('notifications.new')} />}
        </View>
      </View>
    </Card>
  );
}
