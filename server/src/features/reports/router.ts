import {reportRoutes} from '@hitoase/contract/reports';
import {onlyPage} from '../../platform/database/pages';
import type {Limit} from '../../platform/limiter';
import type {Platform} from '../../platform/platform';
import {eraseOldEvidence, fileReport} from './service';
import {selectVanished} from './vanished.queries';

const REPORT_LIMIT: Limit = {name: 'reports', uses: 60, minutes: 60};

export function mountReports({context, api, jobs}: Platform): void {
  const {db, clock, limiter} = context;

  api.serve(reportRoutes.vanished, async ({viewer}) =>
    onlyPage(await selectVanished(db, viewer.id, clock.now())),
  );
  api.serve(reportRoutes.create, async ({viewer, input}) => {
    await limiter.spend(REPORT_LIMIT, viewer.id);
    return fileReport(context, viewer.id, input);
  });
  jobs.everyMinute(() => eraseOldEvidence(context));
}
