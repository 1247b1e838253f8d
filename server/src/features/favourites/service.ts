import {
  FAVOURITES_MAX,
  type Favourite,
  type FavouriteFields,
  type favouriteRoutes,
} from '@hitoase/contract/favourites';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import {createOrEdit} from '../../platform/createOrEdit';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import {grantBadges} from '../badges/service';
import {
  insertFavourite,
  lockFavourites,
  selectFavourite,
  updateFavourite,
} from './queries';

function assertNotDuplicate(
  others: Favourite[],
  wanted: FavouriteFields,
): void {
  const isSame = ({region, sport, gender}: Favourite): boolean =>
    region === wanted.region &&
    sport === wanted.sport &&
    gender === wanted.gender;
  if (others.some(isSame)) {
    throw new Refusal('favourite-exists');
  }
}

async function addFavourite(
  tx: Transaction,
  favourite: Favourite,
): Promise<void> {
  const saved = await lockFavourites(tx, favourite.userId);
  if (saved.length >= FAVOURITES_MAX) {
    throw new Refusal('favourite-limit', {words: {limit: FAVOURITES_MAX}});
  }
  assertNotDuplicate(saved, favourite);
  await grantBadges(tx, [favourite.userId], 'favourite-saved');
  await insertFavourite(tx, favourite);
}

export async function createFavourite(
  context: Context,
  userId: string,
  form: Input<typeof favouriteRoutes.create>,
): Promise<Favourite> {
  const {region, sport, gender, notify = true} = form;
  const fields = {userId, region, sport, gender, notify};
  const favouriteId = await createOrEdit(context, {
    kind: 'favourite',
    userId,
    form,
    create: (tx, id) => addFavourite(tx, {id, ...fields}),
    edit: (guarded, id) => changeFavourite(guarded, userId, {id, ...fields}),
  });
  return selectFavourite(context.db, favouriteId);
}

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
    assertNotDuplicate(
      saved.filter(other => other !== before),
      after,
    );
    return updateFavourite(tx, after);
  });
