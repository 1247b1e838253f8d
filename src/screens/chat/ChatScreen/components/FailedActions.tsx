import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {Tag} from '../../../../components/Tag';
import {transmit} from '../../../../hooks/chat/sending';
import {askToConfirm} from '../../../../store/confirmation';
import {dropUnsent, type Unsent} from '../../../../store/outbox';

export function FailedActions({message}: {message: Unsent}): ReactNode {
  const {t} = useTranslation();
  const discard = (): void =>
    void askToConfirm({
      title: t('chat.discardQuestion'),
      action: t('chat.discard'),
      destructive: true,
    }).then(yes => yes && dropUnsent(unsent => unsent === message));

  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center justify-end gap-x-4">
      <Tag tone="error" icon={Danger} label={t('chat.failed')} />
      <ActionButton
        variant="text"
        compact
        label={t('chat.discard')}
        onPress={discard}
      />
      <ActionButton
        variant="text"
        compact
        needsNetwork
        label={t('chat.resend')}
        onPress={() => transmit(message)}
      />
    </View>
  );
}
