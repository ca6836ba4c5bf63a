import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { postProposal } from '../../../test/proposals.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { createLocomotive } from '../../../test/roster.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();
let proposer;

beforeEach(async () => {
  proposer = await createUser(server);
});

async function postCorrection(changes) {
  const { id } = await createLocomotive(server, {
    model: 'C40-9',
    builder: 'GE',
  });
  return postProposal(proposer, { targetId: id, changes });
}

describe('POST /proposals', () => {
  test('keeps only the fields that change, with their previous values', async () => {
    const { body } = await postCorrection({ model: 'AC44C6M', builder: 'GE' });

    expect([body.previousValues, body.changes]).toEqual([
      { model: 'C40-9' },
      { model: 'AC44C6M' },
    ]);
  });

  test('opens a proposal for 14 days', async () => {
    const { body } = await postProposal(proposer);

    expect(body).toMatchObject({
      status: 'open',
      score: 0,
      entryKey: '4000',
      expiresAt: '2027-01-24T18:00:00.000Z',
    });
  });

  test('accepts null to clear a field', async () => {
    const { body } = await postCorrection({ builder: null });

    expect(body.changes).toEqual({ builder: null });
  });

  test("normalizes a new symbol's code", async () => {
    const changes = {
      railroadId: RAILROADS.BNSF.id,
      code: 'z-wsplac',
      days: 'Daily',
    };

    const { body } = await postProposal(proposer, {
      targetType: 'symbol',
      changes,
    });

    expect(body.entryKey).toBe('ZWSPLAC');
  });

  test('refuses a correction that changes nothing', async () => {
    const { body } = await postCorrection({ model: ' C40-9 ', scheme: null });

    expect(body.code).toBe('no_changes');
  });

  test.each([
    [{ buildYear: 12 }, 'changes.buildYear'],
    [{ model: 'x'.repeat(81) }, 'changes.model'],
    [{ origin: 'Chicago, IL' }, 'changes'],
    [{ number: '1', model: 'SD40' }, 'changes'],
  ])('refuses the changes %j', async (changes, expectedField) => {
    const { body } = await postCorrection(changes);

    expect(Object.keys(body.fields)).toEqual([expectedField]);
  });

  test.each([9, 301])('refuses a reason of %i characters', async (length) => {
    const { body } = await postProposal(proposer, {
      reason: 'x'.repeat(length),
    });

    expect(Object.keys(body.fields)).toEqual(['reason']);
  });

  test('refuses a new entry without a number', async () => {
    const changes = { railroadId: RAILROADS.NS.id, model: 'SD40' };

    expect((await postProposal(proposer, { changes })).status).toBe(400);
  });

  test('refuses a new entry that the roster has', async () => {
    await createLocomotive(server, { number: '4000' });

    expect((await postProposal(proposer)).body.code).toBe('entry_exists');
  });

  test('refuses a correction of an unknown entry', async () => {
    expect((await postProposal(proposer, { targetId: 999999 })).status).toBe(
      404
    );
  });

  test("refuses a repeat of the proposer's open proposal", async () => {
    await postProposal(proposer);

    expect((await postProposal(proposer)).body.code).toBe('duplicate_proposal');
  });
});

function countBlockedStatements() {
  return server.database.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event_type = 'Lock'`
  );
}

test('concurrent repeats create one proposal', async () => {
  let responses;
  // The table lock blocks the first insert until both requests have begun.
  await server.database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table proposals in share mode`);
    responses = Promise.all([postProposal(proposer), postProposal(proposer)]);
    await vi.waitUntil(
      async () => (await countBlockedStatements()) === 2,
      10_000
    );
  });

  expect((await responses).map(({ status }) => status).toSorted()).toEqual([
    201, 409,
  ]);
});
