import {isGoingAhead, type EventDetail} from '@hitoase/contract/events';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {BottomBar} from '../../../../components/BottomBar';
import {Fee} from '../../../../components/events/Fee';
import {JoinButton} from '../../../../components/events/JoinButton';
import {Typography} from '../../../../components/Typography';
import {openAboutPage} from '../../../../device/openAboutPage';
import {useIsPast} from '../../../../store/clock';
import {useFindGame} from '../../../../hooks/useFindGame';
import {useMyId} from '../../../../store/session';
import {CancelEntryButton} from './CancelEntryButton';
import {StatusBanner} from './StatusBanner';

const isAvailable = (event: EventDetail): boolean =>
  isGoingAhead(event) && event.myEntry?.status !== 'removed';

function AppealButton(): ReactNode {
  const {t} = useTranslation();
  return (
    <ActionButton
      variant="outline"
      label={t('about.contact.title')}
      onPress={() => openAboutPage('contact')}
    />
  );
}

function MainAction({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event'});
  const navigation = useNavigation();
  const hosting = useMyId() === event.hostId;
  const findGame = useFindGame();
  const {id, myEntry} = event;
  const available = isAvailable(event);
  const started = useIsPast(event.startsAt);
  if (available && !started) {
    return myEntry ? (
      <CancelEntryButton entry={myEntry} />
    ) : (
      <JoinButton event={event} />
    );
  }
  if (event.status === 'hidden') {
    return <AppealButton />;
  }
  if (hosting) {
    return (
      <ActionButton
        label={t('hostAgain')}
        onPress={() => navigation.navigate('CreateEvent', {repeatId: id})}
      />
    );
  }
  return available ? (
    <ActionButton disabled label={t('started')} />
  ) : (
    <ActionButton variant="outline" {...findGame} />
  );
}

export function EntryBar({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'event'});
  const hosting = useMyId() === event.hostId;
  return (
    <BottomBar>
      <StatusBanner event={event} />
      <View className="flex-row items-center gap-3">
        <View className="flex-[2]">
          <Fee large yen={event.feeYen} />
          {Boolean(event.feeYen) && isAvailable(event) && (
            <Typography variant="caption" tone="soft">
              {t(hosting ? 'paidToYou' : 'payHost')}
            </Typography>
          )}
        </View>
        <View className="flex-[3]">
          <MainAction event={event} />
        </View>
      </View>
    </BottomBar>
  );
}
