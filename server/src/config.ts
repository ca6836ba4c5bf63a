import { z } from 'zod';

import { OperatorError } from './operator-error.ts';

const requiredSetting = z.string({ error: 'is required' }).min(1, 'is empty');

export const databaseSettingsSchema = z.object({
  DATABASE_URL: requiredSetting,
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_URL: requiredSetting,
  MAIL_FROM: requiredSetting,
  PHOTO_DIRECTORY: requiredSetting.optional(),
  S3_BUCKET: requiredSetting.optional(),
  S3_ENDPOINT: z.url().optional(),
  S3_REGION: z.string().default('us-east-1'),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** @throws OperatorError that names every missing or invalid variable. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv
): Settings {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join('.')} ${issue.message}`
  );
  throw new OperatorError(`Invalid configuration: ${problems.join('; ')}`);
}
