import type { Page } from '@playwright/test';

import { LONG_ROSTER_TEXT } from './long-text';
import { transformResponse } from './responses';

export const UNIT_PATH = /^\/roster\/locomotives\/\d+\//;

/** Gives each requested unit the longest `model` and `scheme`. */
export function setLongRosterText(page: Page): Promise<void> {
  return transformResponse<{ entry: object }>(page, UNIT_PATH, (detail) => ({
    ...detail,
    entry: {
      ...detail.entry,
      model: LONG_ROSTER_TEXT,
      scheme: LONG_ROSTER_TEXT,
    },
  }));
}
