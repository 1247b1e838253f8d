import {CreateTournamentScreen} from '../screens/tournaments/CreateTournamentScreen';
import {EditTournamentScreen} from '../screens/tournaments/EditTournamentScreen';
import {TournamentDetailScreen} from '../screens/tournaments/TournamentDetailScreen';

export const tournamentScreens = {
  TournamentDetail: {
    screen: TournamentDetailScreen,
    linking: 'tournaments/:id',
  },
  CreateTournament: {screen: CreateTournamentScreen, linking: 'new-tournament'},
  EditTournament: {
    screen: EditTournamentScreen,
    linking: 'tournaments/:id/edit',
  },
};
