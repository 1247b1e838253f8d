import {reportRoutes} from '@hitoase/contract/reports';
import type {Limit} from '../../platform/limiter';
import type {Platform} from '../../platform/platform';
import {eraseOldEvidence, fileReport} from './service';

const REPORT_LIMIT: Limit = {name: 'reports', uses: 60, minutes: 60};

export function mountReports({context, api, jobs}: Platform): void {
  api.serve(reportRoutes.create, async ({viewer, input}) => {
    await context.limiter.spend(REPORT_LIMIT, viewer.id);
    return fileReport(context, viewer.id, input);
  });
  jobs.everyMinute(() => eraseOldEvidence(context));
}
