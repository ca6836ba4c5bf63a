import { mkdir, readFile, writeFile } from 'node:fs/promises';

import openapiTypescript, { astToString } from 'openapi-typescript';
import { z } from 'zod';

const DOCUMENT_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/core/api/generated/', import.meta.url);
const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`.\n';

const documentSchema = z.object({
  'x-limits': z.unknown(),
  paths: z.record(
    z.string(),
    z.record(z.string(), z.object({ operationId: z.string() }))
  ),
});

function formatConstant(name: string, value: unknown): string {
  return `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`;
}

async function writeModule(fileName: string, source: string): Promise<void> {
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), HEADER + source);
}

const document = documentSchema.parse(
  JSON.parse(await readFile(DOCUMENT_URL, 'utf8'))
);
const endpoints = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => [
    operationId,
    { method, path },
  ])
);
const types = await openapiTypescript(DOCUMENT_URL, {
  defaultNonNullable: false,
});

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeModule('schema.ts', astToString(types));
await writeModule(
  'endpoints.ts',
  formatConstant('ENDPOINTS', Object.fromEntries(endpoints))
);
await writeModule('limits.ts', formatConstant('LIMITS', document['x-limits']));
