import express, { type Router } from 'express';
import { z } from 'zod';

import { getOnlyRow } from '../src/db/results.ts';
import { roleEnum, users } from '../src/db/schema/users.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createSession } from '../src/http/sessions.ts';
import type { RecordingMailer } from './recording-mailer.ts';

export const DEMO_EMAILS = {
  user: 'railfan@example.com',
  moderator: 'moderator@example.com',
};

const loginSchema = z.object({ role: z.enum(roleEnum.enumValues) });

/** Creates the demo account again if a developer has deleted it. */
async function createDemoSession(
  { database, clock }: Dependencies,
  role: keyof typeof DEMO_EMAILS
): Promise<string> {
  const user = getOnlyRow(
    await database
      .insert(users)
      .values({ email: DEMO_EMAILS[role], role, createdAt: clock.now() })
      .onConflictDoUpdate({ target: users.email, set: { role } })
      .returning()
  );
  return createSession(database, user.id, clock.now());
}

/** `POST /login { role }` and `GET /mail?to=`, the last mail to an address. */
export function createTestLoginRouter(
  dependencies: Dependencies,
  mailer: RecordingMailer
): Router {
  const router = express.Router();

  router.post('/login', express.json(), async (request, response) => {
    const { data, error } = loginSchema.safeParse(request.body);
    if (error) response.status(400).json({ message: z.prettifyError(error) });
    else
      response.json({
        token: await createDemoSession(dependencies, data.role),
      });
  });

  router.get('/mail', (request, response) => {
    const mail = mailer.sentMails.findLast(({ to }) => to === request.query.to);
    if (mail) response.json(mail);
    else response.status(404).json({ message: 'No mail went to this address' });
  });

  return router;
}
