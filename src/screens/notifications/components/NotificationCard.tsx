import type {Notification} from '@hitoase/contract/notifications';
import {useLinkTo} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Bell from 'iconsax-react-nativejs/dist/esm/Notification';
import People from 'iconsax-react-nativejs/dist/esm/People';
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

const iconOf = ({tournamentId, eventId, teamId}: Notification): Glyph =>
  (tournamentId && Cup) || (eventId && Calendar) || (teamId && People) || Bell;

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
