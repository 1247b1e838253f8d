import {CreateTeamScreen} from '../screens/teams/CreateTeamScreen';
import {EditTeamScreen} from '../screens/teams/EditTeamScreen';
import {InviteScreen} from '../screens/teams/InviteScreen';
import {TeamLinkScreen} from '../screens/teams/TeamLinkScreen';
import {TeamScreen} from '../screens/teams/TeamScreen';

export const teamScreens = {
  CreateTeam: {screen: CreateTeamScreen, linking: 'new-team'},
  Team: {screen: TeamScreen, linking: 'teams/:id'},
  EditTeam: {screen: EditTeamScreen, linking: 'teams/:id/edit'},
  InviteToTeam: {screen: InviteScreen, linking: 'teams/:id/invite'},
  TeamLink: {screen: TeamLinkScreen, linking: 'team-invites/:token'},
};
