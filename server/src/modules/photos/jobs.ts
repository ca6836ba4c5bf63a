import { defineScheduledJob } from '../../jobs/define-job.ts';
import { purgePhotos } from './purge.ts';

export const purgePhotosJob = defineScheduledJob({
  name: 'purge-photos',
  cron: '*/15 * * * *',
  handler: purgePhotos,
});
