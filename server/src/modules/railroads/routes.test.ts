import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { useTestServer } from '../../../test/test-server.ts';
import { railroads } from '../../db/schema/railroads.ts';

const server = useTestServer();

async function listMarks() {
  const response = await server.guest.get('/railroads').expect(200);
  return response.body.items.map((railroad) => railroad.reportingMark);
}

describe('GET /railroads', () => {
  test('lists a Class I railroad before the short lines', async () => {
    await server.database
      .update(railroads)
      .set({ category: 'class_1' })
      .where(eq(railroads.reportingMark, 'NS'));

    expect((await listMarks())[0]).toBe('NS');
  });

  test('lists the subsidiaries last', async () => {
    expect((await listMarks()).slice(-2)).toEqual(['CP', 'KCS']);
  });
});
