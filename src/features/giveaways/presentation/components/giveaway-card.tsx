import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Tag } from '@/core/components/tag';
import { Text } from '@/core/components/text';
import { formatDate, formatDateTime } from '@/core/format/time';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import type { Tone } from '@/core/theme/colors';

import { type Giveaway, isFinished } from '../../domain/giveaway';
import { strings } from '../../strings';

const PHASE_STYLES: Readonly<
  Record<Giveaway['phase'], { icon: LucideIcon; tone: Tone }>
> = {
  draft: { icon: Pencil, tone: 'neutral' },
  upcoming: { icon: CalendarClock, tone: 'blue' },
  open: { icon: Gift, tone: 'pink' },
  ended: { icon: Hourglass, tone: 'warning' },
  closed: { icon: Trophy, tone: 'neutral' },
};

function formatSchedule(giveaway: Giveaway): string {
  const { phase, startsAt, endsAt } = giveaway;
  if (isFinished(giveaway)) return strings.ended(formatDate(endsAt));
  const end = strings.ends(formatDateTime(endsAt));
  if (phase === 'open') return end;
  return `${strings.starts(formatDateTime(startsAt))}\n${end}`;
}

interface GiveawayCardProps {
  readonly giveaway: Giveaway;
}

/** The phase, title, schedule and prize, above the screen's own content. */
export function GiveawayCard({
  giveaway,
  children,
}: PropsWithChildren<GiveawayCardProps>): ReactNode {
  const { phase, entryCount } = giveaway;
  const { icon, tone } = PHASE_STYLES[phase];
  const hasLargeText = useHasLargeText();
  return (
    <Card role="article" padding="lg" gap="md">
      <Row gap="md" align="flex-start">
        {!hasLargeText && <IconCircle icon={icon} tone={tone} size="lg" />}
        <Column isFlexible gap="xxs">
          <Text role="heading" variant="sectionTitle">
            {giveaway.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatSchedule(giveaway)}
          </Text>
        </Column>
      </Row>
      <Text variant="callout">{giveaway.description}</Text>
      <Row gap="sm" isWrapping>
        <Tag label={strings.phases[phase]} tone={tone} />
        {entryCount > 0 && <Tag label={strings.entryCount(entryCount)} />}
      </Row>
      {children}
    </Card>
  );
}
