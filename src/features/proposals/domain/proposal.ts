import type { Schemas } from '@/core/api/types';

import { ENTRY_FIELDS, type EntryField } from './entry';

export type Proposal = Schemas['Proposal'];
export type VoteValue = Schemas['VoteValue'];

export function getChangedFields(proposal: Proposal): EntryField[] {
  return ENTRY_FIELDS[proposal.targetType].filter(
    (field) => field in proposal.changes
  );
}

/** Replaces the viewer's vote, as the server will. */
export function applyVote(proposal: Proposal, value: VoteValue): Proposal {
  return {
    ...proposal,
    viewerVote: value,
    score: proposal.score - proposal.viewerVote + value,
  };
}

export function formatScore(score: number): string {
  return score > 0 ? `+${score}` : String(score).replace('-', '−');
}
