import type {ReceivedInvite} from '@hitoase/contract/teams';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {InviteAnswer} from '../../../../components/teams/InviteAnswer';
import {TeamRow} from '../../../../components/teams/TeamRow';
import {Typography} from '../../../../components/Typography';

export function InviteCard({team}: {team: ReceivedInvite}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="mb-3 gap-1.5 rounded-3xl bg-accent-soft p-4">
      <Typography variant="tag" tone="accent-text">
        {team.inviter
          ? t('invites.from', {name: team.inviter.nickname})
          : t('invites.youAreInvited')}
      </Typography>
      <TeamRow team={team} />
      <InviteAnswer team={team} compact />
    </View>
  );
}
