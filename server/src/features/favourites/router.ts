import {favouriteRoutes} from '@hitoase/contract/favourites';
import {onlyPage} from '../../platform/database/pages';
import type {Platform} from '../../platform/platform';
import {alertBatch, alertJob} from './alerts';
import {deleteFavourite, selectFavourites} from './queries';
import {changeFavourite, createFavourite} from './service';

export function mountFavourites({context, api, jobs}: Platform): void {
  api.serve(favouriteRoutes.list, async ({viewer}) =>
    onlyPage(await selectFavourites(context.db, viewer.id)),
  );
  api.serve(favouriteRoutes.create, ({viewer, input}) =>
    createFavourite(context, viewer.id, input),
  );
  api.serve(favouriteRoutes.update, ({viewer, input}) =>
    changeFavourite(context, viewer.id, input),
  );
  api.serve(favouriteRoutes.remove, async ({viewer, input}) => {
    await deleteFavourite(context.db, viewer.id, input.id);
  });

  jobs.work(alertJob, batch => alertBatch(context, batch));
}
