import type { Module } from '../module.ts';
import { proposalErrors } from './errors.ts';
import { closeProposalsJob } from './jobs.ts';
import { PROPOSAL_LIMITS } from './limits.ts';
import { proposalRoutes } from './routes.ts';

export const proposalsModule: Module = {
  name: 'proposals',
  routes: proposalRoutes,
  jobs: [closeProposalsJob],
  errors: proposalErrors,
  limits: PROPOSAL_LIMITS,
};
