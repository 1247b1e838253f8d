import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Typography} from './Typography';

export function LiveStatus({live}: {live: boolean}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'states'});
  return (
    <View aria-live="polite" className="flex-row items-center gap-1">
      <View
        className={clsx(
          'h-2 w-2 rounded-full',
          live ? 'bg-ring-low' : 'bg-ring-high',
        )}
      />
      <Typography variant="tag" tone={live ? 'success' : 'warning'}>
        {t(live ? 'live' : 'reconnecting')}
      </Typography>
    </View>
  );
}
