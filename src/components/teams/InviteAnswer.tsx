import type {Team} from '@hitoase/contract/teams';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useWithdrawInvite} from '../../hooks/teams/useSentInvites';
import {useAcceptInvite} from '../../hooks/teams/useReceivedInvites';
import {useMyId} from '../../store/session';
import {popToast} from '../../utils/toast';
import {ActionButton} from '../ActionButton';

interface Props {
  team: Team;
  compact?: boolean;
  onDeclined?: () => void;
}

export function InviteAnswer({
  team: {id, name},
  compact,
  onDeclined,
}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'invites'});
  const userId = useMyId() ?? '';
  const accept = useAcceptInvite();
  const decline = useWithdrawInvite();
  const question = {
    title: t('declineTitle', {name}),
    message: t('declineMessage'),
    action: t('decline'),
    destructive: true,
  };
  return (
    <View className="flex-row gap-2">
      <ActionButton
        variant="outline"
        compact={compact}
        needsNetwork
        label={t('decline')}
        pending={decline.pending}
        onPress={() =>
          decline.confirmThenRun(question, {id, userId}, onDeclined)
        }
        className="flex-1"
      />
      <ActionButton
        compact={compact}
        needsNetwork
        label={t('accept')}
        pending={accept.pending}
        onPress={() => accept.run({id}, () => popToast(t('joined', {name})))}
        className="flex-1"
      />
    </View>
  );
}
