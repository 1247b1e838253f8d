import {MAIL_LANE} from '../../platform/jobs';
import type {Platform} from '../../platform/platform';
import {mailNotifications, notificationMailJob, queueDueMails} from './service';
import {serveUnsubscribe} from './unsubscribe';

export function mountNotificationMail(platform: Platform): void {
  const {context, jobs} = platform;
  serveUnsubscribe(platform);
  jobs.work(
    notificationMailJob,
    due => mailNotifications(context, due),
    MAIL_LANE,
  );
  jobs.everyMinute(() => queueDueMails(context));
}
