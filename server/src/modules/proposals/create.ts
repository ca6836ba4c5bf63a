import { addDays } from 'date-fns';
import { and, eq, or } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { proposals } from '../../db/schema/proposals.ts';
import { commonErrors, createNotFoundError } from '../../http/errors.ts';
import { lockUser } from '../accounts/lock-user.ts';
import { requireRailroads } from '../railroads/queries.ts';
import { EMPTY_ENTRY, getDifferences, getFields } from './entry-values.ts';
import { proposalErrors } from './errors.ts';
import { PROPOSAL_LIMITS } from './limits.ts';
import { getProposal, isProposalOpen } from './queries.ts';
import type { NewProposal, Proposal } from './schemas.ts';
import { type Entry, type EntryIdentity, findEntry } from './targets.ts';

function getProposedIdentity(input: NewProposal): Partial<EntryIdentity> {
  return {
    railroadId: input.changes.railroadId,
    entryKey:
      input.targetType === 'locomotive'
        ? input.changes.number
        : input.changes.code,
  };
}

function createIdentityError(message: string): Error {
  return commonErrors.create('invalid_input', message, { changes: message });
}

async function getExistingEntry(
  database: Database,
  input: NewProposal,
  id: number
): Promise<Entry> {
  const entry = await findEntry(database, input.targetType, { id });
  if (!entry) throw createNotFoundError(input.targetType, id);
  const { railroadId = entry.railroadId, entryKey = entry.entryKey } =
    getProposedIdentity(input);
  if (railroadId === entry.railroadId && entryKey === entry.entryKey) {
    return entry;
  }
  throw createIdentityError(
    'A correction cannot change railroadId, number or code'
  );
}

async function getNewEntry(
  database: Database,
  input: NewProposal
): Promise<Entry> {
  const { railroadId, entryKey } = getProposedIdentity(input);
  if (!railroadId || !entryKey) {
    throw createIdentityError(
      'A new entry requires railroadId, and number or code'
    );
  }
  await requireRailroads(database, [railroadId]);
  if (await findEntry(database, input.targetType, { railroadId, entryKey })) {
    throw proposalErrors.create(
      'entry_exists',
      `Railroad ${railroadId} already has ${input.targetType} ${entryKey}`
    );
  }
  return { railroadId, entryKey, values: EMPTY_ENTRY };
}

async function insertProposal(
  database: Database,
  proposerId: string,
  input: NewProposal,
  now: Date
): Promise<Proposal> {
  const { targetType, targetId, reason } = input;
  const { railroadId, entryKey, values } = targetId
    ? await getExistingEntry(database, input, targetId)
    : await getNewEntry(database, input);

  const changes = getDifferences(input.changes, values);
  const changedFields = getFields(changes);
  if (changedFields.length === 0) {
    throw proposalErrors.create('no_changes', 'changes alters no field');
  }

  const duplicateCount = await database.$count(
    proposals,
    and(
      eq(proposals.proposerId, proposerId),
      eq(proposals.railroadId, railroadId),
      eq(proposals.entryKey, entryKey),
      eq(proposals.changes, changes),
      or(isProposalOpen(now), eq(proposals.status, 'queued'))
    )
  );
  if (duplicateCount > 0) {
    throw proposalErrors.create(
      'duplicate_proposal',
      'The proposer has an undecided proposal with the same changes'
    );
  }

  const rows = await database
    .insert(proposals)
    .values({
      targetType,
      targetId,
      railroadId,
      entryKey,
      changes,
      previousValues: pick(values, changedFields),
      reason,
      proposerId,
      createdAt: now,
      expiresAt: addDays(now, PROPOSAL_LIMITS.lifetimeDays),
    })
    .returning({ id: proposals.id });
  return getProposal(
    database,
    { viewerId: proposerId, now },
    getOnlyRow(rows).id
  );
}

export function createProposal(
  database: Database,
  proposerId: string,
  input: NewProposal,
  now: Date
): Promise<Proposal> {
  return database.transaction(async (transaction) => {
    // Without the lock, concurrent repeats would all pass the duplicate check.
    await lockUser(transaction, proposerId);
    return insertProposal(transaction, proposerId, input, now);
  });
}
