import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../http/openapi.ts';
import { MODULES } from '../modules/index.ts';

await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(MODULES), null, 2)}\n`
);
