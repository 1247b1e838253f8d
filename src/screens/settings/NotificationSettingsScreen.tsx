import {eventNotificationKinds} from '@hitoase/contract/events';
import {favouriteNotificationKinds} from '@hitoase/contract/favourites';
import {imageNotificationKinds} from '@hitoase/contract/images';
import {
  hostNotificationKinds,
  type NotificationSettings,
} from '@hitoase/contract/notifications';
import {reportNotificationKinds} from '@hitoase/contract/reports';
import {teamNotificationKinds} from '@hitoase/contract/teams';
import {tournamentNotificationKinds} from '@hitoase/contract/tournaments';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {Loaded} from '../../components/states/Loaded';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {RowsSkeleton} from '../../components/states/Skeleton';
import {StaleBanner} from '../../components/states/StaleBanner';
import {Typography} from '../../components/Typography';
import {useFavourites} from '../../hooks/favourites/useFavourites';
import {useNotificationSettings} from '../../hooks/notifications/useNotificationSettings';
import {useMyTeams} from '../../hooks/teams/useMyTeams';
import {
  FavouriteSwitch,
  KindSwitch,
  TeamSwitch,
} from './components/notificationSwitches';
import {MailSettings} from './components/MailSettings';
import {PermissionCard} from './components/PermissionCard';
import {RowGroup} from './components/RowGroup';

const groups = [
  [
    'events',
    ['announcement', ...eventNotificationKinds, ...favouriteNotificationKinds],
  ],
  ['hosting', hostNotificationKinds],
  ['teams', ['message', ...teamNotificationKinds]],
  ['tournaments', tournamentNotificationKinds],
  ['safety', [...imageNotificationKinds, ...reportNotificationKinds]],
] as const;

/** The heading shows which group hasn't loaded. */
const underHeading = (title: string, state: ReactNode): ReactNode => (
  <View>
    <SectionHeader title={title} />
    {state}
  </View>
);

function Switches({
  mutedKinds,
  mutedTeamIds,
  wantsMail,
}: NotificationSettings): ReactNode {
  const {t} = useTranslation();
  const teams = useMyTeams();
  const favourites = useFavourites();
  return (
    <>
      <MailSettings on={wantsMail} />
      <Loaded
        compact
        query={teams}
        skeleton={<RowsSkeleton rows={2} />}
        frame={state =>
          underHeading(t('notificationSettings.teamChats'), state)
        }>
        {items => (
          <RowGroup title={t('notificationSettings.teamChats')}>
            {items.map(team => (
              <TeamSwitch
                key={team.id}
                team={team}
                muted={mutedTeamIds.includes(team.id)}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <Loaded
        compact
        query={favourites}
        skeleton={<RowsSkeleton rows={2} />}
        frame={state => underHeading(t('favourites.title'), state)}>
        {items => (
          <RowGroup title={t('favourites.title')}>
            {items.map(favourite => (
              <FavouriteSwitch key={favourite.id} favourite={favourite} />
            ))}
          </RowGroup>
        )}
      </Loaded>
      {groups.map(([group, kinds]) => (
        <RowGroup key={group} title={t(`notificationSettings.groups.${group}`)}>
          {kinds.map(kind => (
            <KindSwitch
              key={kind}
              kind={kind}
              muted={mutedKinds.includes(kind)}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'notificationSettings',
  });
  const queryClient = useQueryClient();
  const query = useNotificationSettings();
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <OfflineBanner className="mx-5 my-2" />
      <StaleBanner query={query} />
      <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>
        <PermissionCard />
        <Typography tone="soft">{t('intro')}</Typography>
        <Loaded query={query} skeleton={<RowsSkeleton rows={8} />}>
          {settings => <Switches {...settings} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
