import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Gift from 'lucide-react-native/icons/gift';
import Reply from 'lucide-react-native/icons/reply';
import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { ListRow } from '@/core/components/list-row';
import { joinDetails } from '@/core/format/text';
import { formatDateTime } from '@/core/format/time';

import { strings } from '../../../strings';

type LogEntry = Schemas['ModerationLogEntry'];

const ACTION_ICONS: Record<LogEntry['action'], LucideIcon> = {
  approve_proposal: Check,
  reject_proposal: X,
  hide_sighting: EyeOff,
  restore_sighting: Eye,
  suspend_user: Ban,
  reinstate_user: UserCheck,
  dismiss_report: FlagOff,
  send_reply: Reply,
  create_giveaway: Gift,
  update_giveaway: Gift,
  delete_giveaway: Gift,
  open_giveaway: Gift,
  draw_giveaway: Gift,
};

export function ModerationLogRow({
  entry,
}: {
  readonly entry: LogEntry;
}): ReactNode {
  const { action, moderatorHandle, targetUserHandle, createdAt } = entry;
  return (
    <ListRow
      icon={ACTION_ICONS[action]}
      tone="neutral"
      title={strings.logActions[action](
        targetUserHandle ? `@${targetUserHandle}` : strings.hub.unnamedUser
      )}
      subtitle={joinDetails([
        moderatorHandle ? `@${moderatorHandle}` : strings.hub.formerModerator,
        formatDateTime(createdAt),
      ])}
    />
  );
}
