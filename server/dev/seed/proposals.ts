import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { without } from 'es-toolkit';

import { proposals } from '../../src/db/schema/proposals.ts';
import { createProposal } from '../../src/modules/proposals/create.ts';
import { approveProposal } from '../../src/modules/proposals/queue.ts';
import { newProposalSchema } from '../../src/modules/proposals/schemas.ts';
import { findEntry } from '../../src/modules/proposals/targets.ts';
import { castVote } from '../../src/modules/proposals/voting.ts';
import type { SeedContext } from './context.ts';
import { RAILFAN_HANDLE } from './users.ts';

const PROPOSALS = [
  {
    entry: ['locomotive', 'NS', '4000'],
    changes: { scheme: 'Blue mane', buildYear: 2015 },
    reason: 'The first DC to AC rebuild. It still wears the blue mane.',
    handle: 'nkp_berkshire',
    ageDays: 1,
    score: 4,
  },
  {
    entry: ['locomotive', 'WE', '6989'],
    changes: { model: 'SD40-2', builder: 'EMD' },
    reason: 'Saw it leading through Bellevue this morning.',
    handle: RAILFAN_HANDLE,
    ageDays: 2,
    score: 2,
  },
  {
    entry: ['symbol', 'AMTK', '1'],
    changes: { days: 'Mon/Wed/Sat' },
    reason: 'It leaves New Orleans three days a week.',
    handle: 'lone_star_rails',
    ageDays: 5,
    score: 3,
  },
  {
    entry: ['locomotive', 'NS', '1074'],
    changes: { scheme: 'DL&W heritage' },
    reason: 'Shorter, and it is what most of us call it.',
    handle: 'curve_watcher',
    ageDays: 11,
    score: -1,
  },
  {
    entry: ['locomotive', 'UP', '1943'],
    changes: { scheme: 'The Spirit' },
    reason: 'Union Pacific now calls it The Spirit.',
    handle: 'overland_owen',
    ageDays: 4,
    score: 5,
  },
  {
    entry: ['symbol', 'CSXT', 'M403'],
    changes: { days: 'Daily' },
    reason: 'It has passed my porch every day this month.',
    handle: 'ashland_amy',
    ageDays: 3,
    score: 5,
  },
  {
    entry: ['locomotive', 'NS', '4001'],
    changes: { scheme: 'Blue mane' },
    reason: 'Caught it on the diamonds, in the same paint as its twin.',
    handle: RAILFAN_HANDLE,
    ageDays: 20,
    score: 5,
    isApproved: true,
  },
] as const;

async function createDemoProposal(
  { transaction, now, random, getRailroadId, getUser }: SeedContext,
  { entry, changes, reason, handle, ageDays }: (typeof PROPOSALS)[number]
): Promise<string> {
  const [targetType, mark, entryKey] = entry;
  const railroadId = getRailroadId(mark);
  const target = await findEntry(transaction, targetType, {
    railroadId,
    entryKey,
  });
  const keyField = targetType === 'locomotive' ? 'number' : 'code';
  const proposal = await createProposal(
    transaction,
    getUser(handle).id,
    newProposalSchema.parse({
      targetType,
      targetId: target?.id,
      changes: { ...changes, railroadId, [keyField]: entryKey },
      reason,
    }),
    subDays(now, ageDays)
  );
  const id = random.createId();
  await transaction
    .update(proposals)
    .set({ id })
    .where(eq(proposals.id, proposal.id));
  return id;
}

export async function seedProposals(context: SeedContext): Promise<void> {
  const { transaction, random, members, moderator, getUser } = context;
  for (const proposal of PROPOSALS) {
    const proposalId = await createDemoProposal(context, proposal);
    const now = subDays(context.now, proposal.ageDays - 1);
    const value = proposal.score > 0 ? 1 : -1;
    const voters = random.pickItems(
      without(members, getUser(proposal.handle)),
      Math.abs(proposal.score)
    );
    for (const { id: userId } of voters) {
      await castVote(transaction, { proposalId, userId, value }, now);
    }
    if ('isApproved' in proposal) {
      await approveProposal(transaction, {
        proposalId,
        moderatorId: moderator.id,
        now,
      });
    }
  }
}
