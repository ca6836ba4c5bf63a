import { readFileSync } from 'node:fs';

import { z } from 'zod';

const text = readFileSync(
  new URL('../../openapi.json', import.meta.url),
  'utf8'
);
const { paths, components } = JSON.parse(
  text.replaceAll('#/components/schemas/', '#/$defs/')
);

/** Every operation of `openapi.json`, with its `path` and `method`. */
export const OPERATIONS = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    path,
    method,
  }))
);

export function resolveSchema(schema) {
  return schema.$ref
    ? components.schemas[schema.$ref.split('/').at(-1)]
    : schema;
}

/** @throws When the status, media type or body is not a documented one. */
export function validateResponse(operation, response) {
  const documented =
    operation.responses[response.ok ? response.status : 'default'];
  if (!documented) throw new Error(`Status ${response.status} is undocumented`);
  if (!documented.content) return z.literal('').parse(response.text);
  const type = z.enum(Object.keys(documented.content)).parse(response.type);
  if (type !== 'application/json') return;
  z.fromJSONSchema({
    ...documented.content[type].schema,
    $defs: components.schemas,
  }).parse(response.body);
}

function encodeParameter(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

/** Sends each field of `input` where the operation declares it. */
export function sendRequest(client, operation, input) {
  const body = { ...input };
  const query = [];
  let { path } = operation;
  for (const { name, in: location } of operation.parameters ?? []) {
    const { [name]: value } = input;
    body[name] = undefined;
    if (location === 'path') {
      // An empty or dot segment would select another route.
      path = path.replace(
        `{${name}}`,
        encodeParameter(value).replace(/^\.*$/, '%20')
      );
    } else if (value !== undefined) {
      query.push(
        ...[value].flat().map((item) => `${name}=${encodeParameter(item)}`)
      );
    }
  }
  const request = client[operation.method](`${path}?${query.join('&')}`);
  if (Buffer.isBuffer(body.file))
    return request.attach('file', body.file, 'photo.jpg');
  return operation.requestBody ? request.send(body) : request;
}
