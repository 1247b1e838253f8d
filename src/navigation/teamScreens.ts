import {CreateTeamScreen} from '../screens/teams/CreateTeamScreen';

export const teamScreens = {
  CreateTeam: {screen: CreateTeamScreen, linking: 'new-team'},
};
