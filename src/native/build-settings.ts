import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  apiUrl: z
    .url()
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  supportEmail: z.email().optional(),
  sentryDsn: z.string().optional(),
  googleWebClientId: z.string().optional(),
  googleIosClientId: z.string().optional(),
  hasIosMapsKey: z.boolean(),
  usesAppleSignIn: z.boolean(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** The values that `app.config.ts` read from the environment. */
export function getBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
