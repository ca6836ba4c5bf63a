import fc from 'fast-check';
import { expect, test } from 'vitest';

import { rateLimits } from '../../src/db/schema/infrastructure.ts';
import { createChangesArbitrary, listFields } from './arbitraries.ts';
import { createFixtures, useApiTestServer } from './fixtures.ts';
import { OPERATIONS, sendRequest, validateResponse } from './openapi.ts';
import { getValidInput } from './valid-inputs.ts';

const SEED = Number(process.env.PROPERTY_SEED ?? 8099);
const RUNS_PER_FIELD = 15;
/** Applies no change, so that each operation succeeds at least once. */
const VALID_EXAMPLE = [{}];

const server = useApiTestServer();

/** The user owns the fixtures, and so may not vote on their proposal. */
function getCaller(operation, { callers }) {
  if (operation['x-access'] === 'moderator') return callers.moderator;
  return operation.operationId === 'castVote'
    ? callers.otherUser
    : callers.user;
}

test.each(OPERATIONS)(
  '$operationId answers any input as documented, and never with a 5xx',
  async (operation) => {
    const fixtures = await createFixtures(server);
    const { client } = getCaller(operation, fixtures);
    const responses = [];

    const property = fc.asyncProperty(
      createChangesArbitrary(operation, Object.values(fixtures.ids)),
      async (changes) => {
        await server.database.delete(rateLimits);
        const input = getValidInput(operation.operationId, fixtures);
        const response = await sendRequest(client, operation, {
          ...input,
          ...changes,
        });
        responses.push(response);
        expect(response.status).toBeLessThan(500);
        validateResponse(operation, response);
      }
    );
    await fc.assert(property, {
      seed: SEED,
      examples: [VALID_EXAMPLE],
      numRuns: 1 + RUNS_PER_FIELD * listFields(operation).length,
    });

    expect(responses[0].ok).toBe(true);
  },
  120_000
);
