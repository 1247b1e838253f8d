import {useQueryClient} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {Loaded} from '../../components/states/Loaded';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {SkeletonBlock, Skeleton} from '../../components/states/Skeleton';
import {StaleBanner} from '../../components/states/StaleBanner';
import {useMe} from '../../hooks/account/useMe';
import {BadgesTile} from './components/BadgesTile';
import {EmailReminder} from './components/EmailReminder';
import {InviteTile} from './components/InviteTile';
import {MyTeams} from './components/MyTeams';
import {ProfileHeader} from './components/ProfileHeader';
import {ProfileRows} from './components/ProfileRows';

const skeleton = (
  <Skeleton>
    <View className="flex-row items-center gap-3.5">
      <View className="h-[72px] w-[72px] rounded-full bg-raised" />
      <SkeletonBlock className="h-6 w-32" />
    </View>
    <View className="h-[118px] flex-row gap-3">
      <SkeletonBlock className="flex-1" />
      <SkeletonBlock className="flex-1" />
    </View>
    <SkeletonBlock className="my-1 h-6 w-24" />
    <SkeletonBlock className="h-[122px]" />
  </Skeleton>
);

export function ProfileScreen(): ReactNode {
  const {top} = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const refetch = (): Promise<void> => queryClient.invalidateQueries();
  const me = {...useMe(), refetch};
  return (
    <Screen>
      <View style={{height: top}} />
      <StaleBanner query={me} />
      <ScrollBody onRefresh={refetch}>
        <View className="gap-3 pt-6">
          <Loaded compact query={me} skeleton={skeleton}>
            {user => (
              <>
                <ProfileHeader me={user} />
                <OfflineBanner />
                <View className="flex-row flex-wrap gap-3">
                  <BadgesTile />
                  <InviteTile code={user.inviteCode} />
                </View>
                {!user.emailConfirmed && <EmailReminder me={user} />}
                <MyTeams />
              </>
            )}
          </Loaded>
        </View>
        <ProfileRows />
      </ScrollBody>
    </Screen>
  );
}
