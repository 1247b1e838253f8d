import {reportRoutes} from '@hitoase/contract/reports';

export const report = (reporter, targetType, {id}, more = {}) =>
  reporter.call(reportRoutes.create, {
    targetType,
    targetId: id,
    reason: 'spam',
    ...more,
  });
