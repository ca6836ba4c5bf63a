import cors from 'cors';
import express, { type Express } from 'express';

import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';
import type { RecordingMailer } from './recording-mailer.ts';
import { createTestLoginRouter } from './test-logins.ts';

/** The production app, plus test logins and access from the browser preview. */
export function createDevApp(
  dependencies: Dependencies,
  mailer: RecordingMailer
): Express {
  const productionApp = createApp(dependencies);
  // A parameter callback runs after helmet, so it can replace helmet's header.
  productionApp.param('storageKey', (_request, response, next) => {
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  });

  return express()
    .use(cors({ maxAge: 600 }))
    .use('/dev', createTestLoginRouter(dependencies, mailer))
    .use(productionApp);
}
