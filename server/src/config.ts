import { pickBy } from 'es-toolkit';
import { z } from 'zod';

import { OperatorError } from './operator-error.ts';

const requiredSetting = z.string({ error: 'is required' });

export const databaseSettingsSchema = z.object({
  DATABASE_URL: requiredSetting,
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).optional(),
  SMTP_URL: requiredSetting.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp: or smtps: URL' })
  ),
  MAIL_FROM: requiredSetting,
  PHOTO_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z
    .url({ protocol: /^https?$/, error: 'must be an http: or https: URL' })
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
});

export const googleSettingsSchema = z.object({
  /** Comma-separated OAuth client ids that an ID token may be issued to. */
  GOOGLE_CLIENT_IDS: requiredSetting,
});

export const appleSettingsSchema = z.object({
  /** The app's bundle identifier. */
  APPLE_CLIENT_ID: requiredSetting,
  APPLE_TEAM_ID: requiredSetting,
  APPLE_KEY_ID: requiredSetting,
  /** The content of the key's `.p8` file. */
  APPLE_PRIVATE_KEY: requiredSetting,
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/**
 * An empty variable counts as unset.
 *
 * @throws OperatorError that names every missing or invalid variable.
 */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv
): Settings {
  const result = schema.safeParse(pickBy(environment, Boolean));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join('.')} ${issue.message}`
  );
  throw new OperatorError(`Invalid configuration: ${problems.join('; ')}`);
}

/** Like {@link parseSettings}, but null when none of the variables is set. */
export function parseOptionalSettings<Settings>(
  schema: z.ZodObject & z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv
): Settings | null {
  const isAnySet = Object.keys(schema.shape).some((name) => environment[name]);
  return isAnySet ? parseSettings<Settings>(schema, environment) : null;
}
