import {imageRoutes, UPLOAD_PATH} from '@hitoase/contract/images';
import type {Limit} from '../../platform/limiter';
import type {Platform} from '../../platform/platform';
import {deleteFiles, deleteFilesJob} from './files';
import {relayImageChanges} from './live';
import {withUpload} from './multipart';
import {selectImage} from './queries';
import {scanImage, scanJob, scanLane} from './scanning';
import {pruneImages, storeUpload} from './service';
import {serveCopy} from './serving';

const UPLOAD_LIMIT: Limit = {name: 'uploads', uses: 120, minutes: 60};

export function mountImages(platform: Platform): void {
  const {context, api, jobs} = platform;

  api.router.post(UPLOAD_PATH, async (request, response) => {
    const viewer = await api.identify(request);
    await context.limiter.spend(UPLOAD_LIMIT, viewer.id);
    const image = await withUpload(request, response, viewer.id, upload =>
      storeUpload(context, viewer, upload),
    );
    response.status(201).json(image);
  });
  api.serve(imageRoutes.read, ({viewer, input}) =>
    selectImage(context.db, viewer, input.id),
  );
  api.router.get('/media/:id/:size', (request, response) =>
    serveCopy(platform, request, response),
  );

  relayImageChanges(platform);
  jobs.work(
    scanJob,
    ({id}, attempt) => scanImage(context, id, attempt),
    scanLane(context),
  );
  jobs.work(deleteFilesJob, ({ids}) => deleteFiles(context, ids));
  jobs.everyMinute(() => pruneImages(context));
}
