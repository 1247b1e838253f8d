import type {EventDetail} from '@hitoase/contract/events';
import {isPast} from 'date-fns/isPast';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {BottomBar} from '../../../../components/BottomBar';
import {Fee} from '../../../../components/events/Fee';
import {Banner} from '../../../../components/states/Banner';
import {Typography} from '../../../../components/Typography';
import {CancelEntryButton} from './CancelEntryButton';
import {JoinButton} from './JoinButton';

function EntryAction({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event'});
  if (event.status !== 'open' && event.status !== 'full') {
    return <ActionButton disabled label={t(`standing.${event.status}`)} />;
  }
  if (isPast(event.startsAt)) {
    return <ActionButton disabled label={t('started')} />;
  }
  return event.myEntry ? (
    <CancelEntryButton eventId={event.id} />
  ) : (
    <JoinButton event={event} />
  );
}

export function EntryBar({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event'});
  const {myEntry, feeYen} = event;
  return (
    <BottomBar>
      {myEntry?.status === 'joined' && (
        <Banner icon={TickCircle} tone="accent-text" text={t('youJoined')} />
      )}
      {myEntry?.status === 'waitlisted' && (
        <Banner
          icon={Timer1}
          tone="warning"
          text={t('youWait', {position: myEntry.waitlistPosition})}
        />
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-[2]">
          <Fee large yen={feeYen} />
          {feeYen > 0 && (
            <Typography variant="caption" tone="soft">
              {t('payHost')}
            </Typography>
          )}
        </View>
        <View className="flex-[3]">
          <EntryAction event={event} />
        </View>
      </View>
    </BottomBar>
  );
}
