import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';

import { Icon } from '@/core/components/icon';
import { Column, Divider, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { formatDateTime } from '@/core/format/time';
import { SIZES, SPACING } from '@/core/theme/tokens';

import type { Giveaway } from '../../../domain/giveaway';
import { strings } from '../../../strings';

export function OfficialRules({
  giveaway,
}: {
  readonly giveaway: Giveaway;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const paragraphs = [
    strings.rules.period(
      formatDateTime(giveaway.startsAt),
      formatDateTime(giveaway.endsAt)
    ),
    giveaway.rules,
    strings.rules.sponsor,
  ];
  return (
    <Column style={!isExpanded && { marginBottom: -SPACING.md }}>
      <Divider />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row style={{ minHeight: SIZES.touchTarget, marginTop: SPACING.xs }}>
          <Text variant="callout" color="textSecondary" isFlexible>
            {strings.rules.title}
          </Text>
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="textSecondary"
          />
        </Row>
      </Touchable>
      {isExpanded && <Text variant="caption">{paragraphs.join('\n\n')}</Text>}
    </Column>
  );
}
