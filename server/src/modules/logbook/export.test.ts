import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

async function exportSighting(values) {
  const user = await createUser(server);
  await createSighting(server, user, values);
  return (await user.client.get('/logbook/export')).text;
}

async function exportRecord(values) {
  return parse(await exportSighting(values), { bom: true, columns: true })[0];
}

test('starts with a byte order mark', async () => {
  expect((await exportSighting({})).codePointAt(0)).toBe(0xfeff);
});

test('lists the units in order, with their owners', async () => {
  const locomotives = [
    { number: '8099' },
    { number: '5432', railroadId: RAILROADS.UP.id, isDpu: true },
  ];

  expect((await exportRecord({ locomotives })).Locomotives).toBe(
    'NS 8099, UP 5432 DPU'
  );
});

test("gives the time in the sighting's zone", async () => {
  const record = await exportRecord({
    observedAt: new Date('2027-01-10T03:30:00Z'),
    timeZone: 'America/Chicago',
  });

  expect(record).toMatchObject({ Date: '2027-01-09', Time: '21:30' });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'escapes the formula %s',
  async (note) => {
    expect((await exportRecord({ note })).Note).toBe(`'${note}`);
  }
);

test('quotes a note that holds a semicolon', async () => {
  expect(await exportSighting({ note: 'a;=1+1' })).toContain('"a;=1+1"');
});

test('keeps a negative longitude numeric', async () => {
  expect((await exportRecord({ lng: -83.409 })).Longitude).toBe('-83.409');
});

test('keeps accents, quotes and line breaks', async () => {
  const note = 'Cañon City, "late"\nagain 🚂';

  expect((await exportRecord({ note })).Note).toBe(note);
});

test('holds only the header for a user without sightings', async () => {
  const user = await createUser(server);

  const response = await user.client.get('/logbook/export');

  expect(parse(response.text, { bom: true })).toHaveLength(1);
});
