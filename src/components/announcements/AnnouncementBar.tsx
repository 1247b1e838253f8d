import type {Announcement} from '@hitoase/contract/announcements';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../translations/formats';
import {useAnnouncements} from '../../hooks/announcements/useAnnouncements';
import {useDates} from '../../hooks/useDates';
import {useSheet} from '../../hooks/useSheet';
import {Icon} from '../Icon';
import {LinkedText} from '../LinkedText';
import {Sheet} from '../sheets/Sheet';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';

interface Props {
  eventId: string;
  /** How many lines of the text the bar has room for. */
  lines: number;
  className?: string;
}

/** The latest announcement, if there is one. A tap shows it whole, with the earlier ones. */
export function AnnouncementBar({eventId, lines, className}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'announcements'});
  const {format, nearDay} = useDates();
  const [sheet, openSheet] = useSheet();
  const {data: announcements = []} = useAnnouncements(eventId);
  const [latest, ...earlier] = announcements;
  const timeOf = ({createdAt}: Announcement): string =>
    `${nearDay(createdAt) ?? format(createdAt, 'day')} ${format(createdAt, 'time')}`;

  return (
    latest && (
      <>
        <Touchable
          aria-live="polite"
          onPress={openSheet}
          className={clsx(
            'flex-row items-center gap-3 rounded-3xl bg-accent-soft px-4 py-2.5',
            className,
          )}>
          <Icon glyph={VolumeHigh} tone="accent-text" />
          <View className="flex-1">
            <Typography variant="caption" tone="accent-text" numberOfLines={1}>
              {dotted(
                t('label'),
                timeOf(latest),
                earlier.length > 0 && t('earlier', {total: earlier.length}),
              )}
            </Typography>
            <Typography variant="label" numberOfLines={lines}>
              {latest.text}
            </Typography>
          </View>
          <Icon glyph={ArrowRight2} tone="accent-text" size={16} />
        </Touchable>
        <Sheet {...sheet} title={t('title')}>
          <View className="gap-4">
            {announcements.map(announcement => (
              <View key={announcement.id}>
                <Typography variant="caption" tone="soft">
                  {timeOf(announcement)}
                </Typography>
                <Typography selectable>
                  <LinkedText text={announcement.text} />
                </Typography>
              </View>
            ))}
          </View>
        </Sheet>
      </>
    )
  );
}
