import { describe, expect, test } from 'vitest';

import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

async function searchMarks(q) {
  const response = await server.guest.get('/railroads').query({ q });
  return response.body.items.map((railroad) => railroad.reportingMark);
}

describe('GET /railroads', () => {
  test('finds a railroad by part of its name', async () => {
    expect(await searchMarks('norfolk')).toEqual(['NS']);
  });

  test('finds a railroad by an alias', async () => {
    expect(await searchMarks('uprr')).toEqual(['UP']);
  });

  test('lists the exact reporting mark first', async () => {
    expect((await searchMarks('ns'))[0]).toBe('NS');
  });

  test('treats a percent sign as text', async () => {
    expect(await searchMarks('%')).toEqual([]);
  });
});
