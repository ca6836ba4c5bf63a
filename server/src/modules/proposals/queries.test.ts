import { describe, expect, test } from 'vitest';

import { createBlock, createUser } from '../../../test/factories.ts';
import { getItemIds } from '../../../test/pages.ts';
import { createProposal } from '../../../test/proposals.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

describe('GET /proposals', () => {
  test('lists open proposals, newest first', async () => {
    const proposer = await createUser(server);
    const older = await createProposal(server, proposer, 'open');
    server.clock.advance({ minutes: 1 });
    const newer = await createProposal(server, proposer, 'open');
    await createProposal(server, proposer, 'queued');

    const response = await server.guest.get('/proposals');

    expect(getItemIds(response)).toEqual([newer.id, older.id]);
  });

  test("hides a blocked user's proposals", async () => {
    const proposer = await createUser(server);
    const viewer = await createUser(server);
    await createBlock(server, viewer, proposer);
    await createProposal(server, proposer, 'open');

    expect((await viewer.client.get('/proposals')).body.items).toEqual([]);
  });
});
