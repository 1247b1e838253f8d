import {
  FAVOURITES_MAX,
  type Favourite,
  type FavouriteFields,
} from '@hitoase/contract/favourites';
import type {Context} from '../../platform/context';
import {Refusal} from '../../platform/refusal';
import {grantBadges} from '../badges/service';
import {insertFavourite, lockFavourites, updateFavourite} from './queries';

function assertUnlike(others: Favourite[], wanted: FavouriteFields): void {
  const isSame = ({region, sport, gender}: Favourite): boolean =>
    region === wanted.region &&
    sport === wanted.sport &&
    gender === wanted.gender;
  if (others.some(isSame)) {
    throw new Refusal('favourite-exists');
  }
}

export const createFavourite = (
  {db}: Context,
  userId: string,
  fields: FavouriteFields,
): Promise<Favourite> =>
  db.transaction(async tx => {
    const saved = await lockFavourites(tx, userId);
    if (saved.length >= FAVOURITES_MAX) {
      throw new Refusal('favourite-limit', {words: {limit: FAVOURITES_MAX}});
    }
    assertUnlike(saved, fields);
    await grantBadges(tx, [userId], 'favourite-saved');
    return insertFavourite(tx, userId, fields);
  });

export const changeFavourite = (
  {db}: Context,
  userId: string,
  changes: Partial<FavouriteFields> & {id: string},
): Promise<Favourite> =>
  db.transaction(async tx => {
    const saved = await lockFavourites(tx, userId);
    const before = saved.find(({id}) => id === changes.id);
    if (!before) {
      throw new Refusal('not-found');
    }
    const after = {...before, ...changes};
    assertUnlike(
      saved.filter(other => other !== before),
      after,
    );
    return updateFavourite(tx, after);
  });
