import {favouriteRoutes} from '@hitoase/contract/favourites';
import type {People} from './people';

export async function seedFavourites({aki}: People): Promise<void> {
  await aki.call(favouriteRoutes.create, {
    region: 'tokyo',
    sport: 'futsal',
    gender: 'any',
  });
  await aki.call(favouriteRoutes.create, {
    region: 'kanagawa',
    sport: 'tennis',
    gender: 'mixed',
  });
}
