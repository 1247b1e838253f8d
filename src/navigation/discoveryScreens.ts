import {EditFavouriteScreen} from '../screens/favourites/EditFavouriteScreen';
import {FavouritesScreen} from '../screens/favourites/FavouritesScreen';

export const discoveryScreens = {
  Favourites: {screen: FavouritesScreen, linking: 'favourites'},
  // No link: it edits what the list has loaded.
  EditFavourite: {screen: EditFavouriteScreen, linking: null},
};
