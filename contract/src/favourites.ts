import {z} from 'zod';
import {genderConditions} from './events';
import {byId, retryFields} from './fields';
import {region} from './regions';
import {returns, type Page, type Route} from './route';
import {sport} from './sports';

export const FAVOURITES_MAX = 3;

const favouriteFields = z.object({
  region,
  sport,
  gender: z.enum(genderConditions),
  /** Whether to notify the user of matching events. It starts switched on. */
  notify: z.boolean().optional(),
});
export type FavouriteFields = z.output<typeof favouriteFields>;

export interface Favourite extends Required<FavouriteFields> {
  id: string;
  userId: string;
}

export const favouriteRoutes = {
  list: {
    method: 'get',
    path: '/me/favourites',
    output: returns<Page<Favourite>>(),
  },
  create: {
    method: 'post',
    path: '/me/favourites',
    status: 201,
    input: favouriteFields.extend(retryFields),
    output: returns<Favourite>(),
  },
  update: {
    method: 'patch',
    path: '/me/favourites/:id',
    input: favouriteFields.partial().extend(byId.shape),
    output: returns<Favourite>(),
  },
  remove: {method: 'delete', path: '/me/favourites/:id', input: byId},
} satisfies Record<string, Route>;

export const favouriteRefusals = {
  'favourite-limit': 409,
  'favourite-exists': 409,
} as const;

export const favouriteNotificationKinds = ['favourite-match'] as const;
