import {useQueryClient} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {Loaded} from '../../components/states/Loaded';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {RowsSkeleton} from '../../components/states/Skeleton';
import {StaleBanner} from '../../components/states/StaleBanner';
import {useMe} from '../../hooks/account/useMe';
import {BadgesTile} from './components/BadgesTile';
import {InviteTile} from './components/InviteTile';
import {MyTeams} from './components/MyTeams';
import {ProfileHeader} from './components/ProfileHeader';
import {ProfileRows} from './components/ProfileRows';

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
        <View className="pt-6">
          <Loaded compact query={me} skeleton={<RowsSkeleton rows={1} />}>
            {user => <ProfileHeader me={user} />}
          </Loaded>
        </View>
        <OfflineBanner />
        <View className="flex-row flex-wrap gap-3">
          <BadgesTile />
          {me.data && <InviteTile code={me.data.inviteCode} />}
        </View>
        <MyTeams />
        <ProfileRows />
      </ScrollBody>
    </Screen>
  );
}
