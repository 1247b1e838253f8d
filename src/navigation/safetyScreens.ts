import {BlockedUsersScreen} from '../screens/safety/BlockedUsersScreen';
import {DeleteAccountScreen} from '../screens/safety/DeleteAccountScreen';

export const safetyScreens = {
  BlockedUsers: {screen: BlockedUsersScreen, linking: 'blocked-users'},
  DeleteAccount: {screen: DeleteAccountScreen, linking: 'delete-account'},
};
