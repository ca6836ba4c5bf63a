import type { ReactNode } from 'react';

import { ModeratorGuard } from '@/features/auth/presentation/components/moderator-guard';

import { strings } from '../../../strings';
import { ModerationHub } from './_moderation-hub';

export function ModerationScreen(): ReactNode {
  return (
    <ModeratorGuard title={strings.hub.title}>
      <ModerationHub />
    </ModeratorGuard>
  );
}
