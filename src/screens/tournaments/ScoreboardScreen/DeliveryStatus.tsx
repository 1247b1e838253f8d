import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Typography} from '../../../components/Typography';
import {useConnected} from '../../../hooks/live/useConnected';

/** Whether viewers have the score. It keeps room for two lines, so that the pads never move. */
export function DeliveryStatus({unsent}: {unsent: boolean}): ReactNode {
  const {t} = useTranslation();
  const waiting = useConnected() ? 'sending' : 'offline';
  const state = unsent ? waiting : 'sent';
  return (
    <View className="min-h-9 justify-center">
      <Typography
        variant="caption"
        tone={state === 'offline' ? 'warning' : 'soft'}
        className="text-center">
        {t(`scoreboard.delivery.${state}`)}
      </Typography>
    </View>
  );
}
