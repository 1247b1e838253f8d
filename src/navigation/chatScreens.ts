import {ChatScreen} from '../screens/chat/ChatScreen';

export const chatScreens = {
  Chat: {screen: ChatScreen, linking: 'chats/:id'},
};
