import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {Tag} from '../../../../components/Tag';
import {Typography} from '../../../../components/Typography';
import {requeue, type Unsent} from '../../../../store/outbox';
import {askToDiscard} from '../askToDiscard';

export function FailedActions({message}: {message: Unsent}): ReactNode {
  const {t} = useTranslation();
  return (
    <View role="alert">
      {message.error ? (
        <Typography
          variant="caption"
          tone="soft"
          className="pl-14 pt-1.5 text-right">
          {message.error}
        </Typography>
      ) : null}
      <View className="flex-row flex-wrap items-center justify-end gap-x-4">
        <Tag tone="error" icon={Danger} label={t('chat.failed')} />
        <ActionButton
          variant="text"
          compact
          label={t('chat.discard')}
          onPress={() => askToDiscard([message])}
        />
        <ActionButton
          variant="text"
          compact
          needsNetwork
          label={t('chat.resend')}
          onPress={() => requeue(unsent => unsent === message)}
        />
      </View>
    </View>
  );
}
