import type { TestUser } from './factories.ts';

export function postReport(reporter: TestUser, body: object) {
  return reporter.client.post('/reports').send({ reason: 'Spam', ...body });
}

/** Returns the first page of the moderator list at `/moderation/<listName>`. */
export async function listModerationItems(
  moderator: TestUser,
  listName: string
) {
  const response = await moderator.client
    .get(`/moderation/${listName}`)
    .expect(200);
  return response.body.items;
}
