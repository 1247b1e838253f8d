import {BadgesScreen} from '../screens/badges/BadgesScreen';
import {ChatScreen} from '../screens/chat/ChatScreen';
import {AnnounceScreen} from '../screens/events/AnnounceScreen';
import {CreateEventScreen} from '../screens/events/CreateEventScreen';
import {EditEventScreen} from '../screens/events/EditEventScreen';
import {EntrantsScreen} from '../screens/events/EntrantsScreen';
import {EventDetailScreen} from '../screens/events/EventDetailScreen';
import {ScheduleScreen} from '../screens/events/ScheduleScreen';
import {EditFavouriteScreen} from '../screens/favourites/EditFavouriteScreen';
import {FavouritesScreen} from '../screens/favourites/FavouritesScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {BlockedUsersScreen} from '../screens/safety/BlockedUsersScreen';
import {DeleteAccountScreen} from '../screens/safety/DeleteAccountScreen';
import {ChangeEmailScreen} from '../screens/settings/ChangeEmailScreen';
import {ChangePasswordScreen} from '../screens/settings/ChangePasswordScreen';
import {ConfirmEmailScreen} from '../screens/settings/ConfirmEmailScreen';
import {NotificationSettingsScreen} from '../screens/settings/NotificationSettingsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {CreateTeamScreen} from '../screens/teams/CreateTeamScreen';
import {EditTeamScreen} from '../screens/teams/EditTeamScreen';
import {FindTeamScreen} from '../screens/teams/FindTeamScreen';
import {InviteScreen} from '../screens/teams/InviteScreen';
import {PublicTeamScreen} from '../screens/teams/PublicTeamScreen';
import {TeamLinkScreen} from '../screens/teams/TeamLinkScreen';
import {TeamScreen} from '../screens/teams/TeamScreen';
import {AddEntrantsScreen} from '../screens/tournaments/AddEntrantsScreen';
import {CreateTournamentScreen} from '../screens/tournaments/CreateTournamentScreen';
import {EditTournamentScreen} from '../screens/tournaments/EditTournamentScreen';
import {PlanScreen} from '../screens/tournaments/PlanScreen';
import {ScoreboardScreen} from '../screens/tournaments/ScoreboardScreen';
import {ScorekeeperInviteScreen} from '../screens/tournaments/ScorekeeperInviteScreen';
import {ScorekeepersScreen} from '../screens/tournaments/ScorekeepersScreen';
import {TournamentDetailScreen} from '../screens/tournaments/TournamentDetailScreen';
import {VenueMapScreen} from '../screens/venues/VenueMapScreen';
import {VenuePinScreen} from '../screens/venues/VenuePinScreen';
import {VenueSearchScreen} from '../screens/venues/VenueSearchScreen';
import {tabs} from './tabs';

/** A notification about another event opens a screen of its own, with its own state. */
const getId = ({params}: {params?: {id?: string}}): string | undefined =>
  params?.id;

export const signedInScreens = {
  Tabs: tabs,
  Notifications: {screen: NotificationsScreen, linking: 'notifications'},

  EventDetail: {screen: EventDetailScreen, linking: 'events/:id', getId},
  EditEvent: {screen: EditEventScreen, linking: 'events/:id/edit', getId},
  Announce: {screen: AnnounceScreen, linking: 'events/:id/announce', getId},
  Entrants: {screen: EntrantsScreen, linking: 'events/:id/entrants', getId},
  CreateEvent: {screen: CreateEventScreen, linking: 'new-event'},
  Schedule: {screen: ScheduleScreen, linking: 'schedule'},
  VenueSearch: VenueSearchScreen,
  // From iOS 26, a drag anywhere goes back, also one that is meant for the map.
  VenuePin: {
    screen: VenuePinScreen,
    options: {fullScreenGestureEnabled: false},
  },
  VenueMap: {
    screen: VenueMapScreen,
    options: {fullScreenGestureEnabled: false},
    // No link: it shows what the screen beneath it has loaded.
    linking: null,
  },

  TournamentDetail: {
    screen: TournamentDetailScreen,
    linking: 'tournaments/:id',
  },
  CreateTournament: {screen: CreateTournamentScreen, linking: 'new-tournament'},
  EditTournament: {
    screen: EditTournamentScreen,
    linking: 'tournaments/:id/edit',
  },
  AddEntrants: {screen: AddEntrantsScreen, linking: 'tournaments/:id/entrants'},
  TournamentPlan: {screen: PlanScreen, linking: 'tournaments/:id/plan'},
  // A thumb that slips on a score pad must not leave the screen.
  Scoreboard: {
    screen: ScoreboardScreen,
    linking: 'tournaments/:id/scoreboard/:matchId',
    options: {fullScreenGestureEnabled: false},
  },
  Scorekeepers: {
    screen: ScorekeepersScreen,
    linking: 'tournaments/:id/scorekeepers',
  },
  ScorekeeperInvite: {
    screen: ScorekeeperInviteScreen,
    linking: 'scorekeeper-invites/:token',
  },

  CreateTeam: {screen: CreateTeamScreen, linking: 'new-team'},
  Team: {screen: TeamScreen, linking: 'teams/:id'},
  EditTeam: {screen: EditTeamScreen, linking: 'teams/:id/edit'},
  InviteToTeam: {screen: InviteScreen, linking: 'teams/:id/invite'},
  TeamLink: {screen: TeamLinkScreen, linking: 'team-invites/:token'},
  FindTeam: {screen: FindTeamScreen, linking: 'teams'},
  PublicTeam: {screen: PublicTeamScreen, linking: 'teams/:id/public'},

  Chat: {screen: ChatScreen, linking: 'chats/:id'},

  Favourites: {screen: FavouritesScreen, linking: 'favourites'},
  // No link: it edits what the list has loaded.
  EditFavourite: {screen: EditFavouriteScreen, linking: null},

  EditProfile: {screen: EditProfileScreen, linking: 'profile/edit'},
  Badges: {screen: BadgesScreen, linking: 'badges'},
  Settings: {screen: SettingsScreen, linking: 'settings'},
  NotificationSettings: {
    screen: NotificationSettingsScreen,
    linking: 'settings/notifications',
  },
  // No link: saving returns to the Settings screen beneath it.
  ChangePassword: {screen: ChangePasswordScreen, linking: null},
  ChangeEmail: {screen: ChangeEmailScreen, linking: 'settings/email'},
  // No link: Profile hands it the address.
  ConfirmEmail: {screen: ConfirmEmailScreen, linking: null},

  BlockedUsers: {screen: BlockedUsersScreen, linking: 'blocked-users'},
  DeleteAccount: {screen: DeleteAccountScreen, linking: 'delete-account'},
};
