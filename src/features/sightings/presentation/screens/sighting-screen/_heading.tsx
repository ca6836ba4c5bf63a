import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import { Tag } from '@/core/components/tag';
import { Text } from '@/core/components/text';
import { joinDetails } from '@/core/format/text';
import { formatTimeAgo } from '@/core/format/time';
import { getDistanceMi } from '@/core/geography/position';
import { useNow } from '@/core/hooks/use-now';
import { MAX_CHROME_FONT_SCALE } from '@/core/theme/tokens';
import { useHomePosition } from '@/features/auth/data/use-current-user';

import { getAgeBand } from '../../../domain/age';
import type { Sighting } from '../../../domain/sighting';
import { strings } from '../../../strings';
import { AgeCaption } from '../../components/age-caption';
import { formatObservedTime } from '../../formatters';

interface HeadingProps {
  readonly sighting: Sighting;
  readonly title: string;
}

export function Heading({ sighting, title }: HeadingProps): ReactNode {
  const now = useNow();
  const home = useHomePosition();
  const timeDetails = joinDetails([
    formatObservedTime(sighting, now),
    strings.sources[sighting.source],
  ]);
  const positionDetails = joinDetails([
    sighting.locality ?? strings.unknownLocality,
    sighting.subdivision,
    home && strings.detail.distanceFromHome(getDistanceMi(home, sighting)),
  ]);
  return (
    <Column gap="xxs">
      <AgeCaption ageBand={getAgeBand(sighting.observedAt, now)}>
        <Text variant="captionStrong">
          {formatTimeAgo(sighting.observedAt, now)}
        </Text>
        {` · ${timeDetails}`}
      </AgeCaption>
      <Text
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {title}
      </Text>
      <Text variant="callout" color="textSecondary">
        {positionDetails}
      </Text>
      {sighting.visibility === 'followers' && (
        <Row paddingY="xs">
          <Tag icon={Lock} label={strings.followersOnly} />
        </Row>
      )}
    </Column>
  );
}
