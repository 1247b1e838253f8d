import type {EventDetail} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ShareButton} from '../../../../components/ShareButton';
import {TopBar} from '../../../../components/TopBar';
import {useEventLink} from '../../../../hooks/events/useEventLink';
import {EventMenu} from './EventMenu';

export const HeaderActions = ({event}: {event: EventDetail}): ReactNode => (
  <View className="absolute right-0 top-0 z-10">
    <TopBar>
      <ShareButton {...useEventLink(event)} />
      <EventMenu event={event} />
    </TopBar>
  </View>
);
