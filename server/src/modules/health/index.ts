import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { commonErrors } from '../../http/errors.ts';
import type { Module } from '../module.ts';

const getHealthRoute = defineRoute({
  operationId: 'getHealth',
  summary: 'Check that the server can query its database',
  method: 'get',
  path: '/health',
  access: 'guest',
  response: z.object({ status: z.literal('ok') }),
  async handler(_input, { database }) {
    await database.execute(sql`select 1`).catch(() => {
      throw commonErrors.create(
        'service_unavailable',
        'The database is unreachable'
      );
    });
    return { status: 'ok' as const };
  },
});

export const healthModule: Module = {
  name: 'health',
  routes: [getHealthRoute],
};
