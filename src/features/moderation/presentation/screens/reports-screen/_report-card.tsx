import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Card } from '@/core/components/card';
import { Column, Divider, Row } from '@/core/components/layout';
import { Tag } from '@/core/components/tag';
import { Text } from '@/core/components/text';
import { formatTimeAgo } from '@/core/format/time';
import { useNow } from '@/core/hooks/use-now';

import { strings } from '../../../strings';
import { ReportActionButton } from './_report-action-button';
import { ReportSighting } from './_report-sighting';
import { ReportUser } from './_report-user';

export function ReportCard({
  report,
}: {
  readonly report: Schemas['Report'];
}): ReactNode {
  const { queue } = strings;
  const { user, sighting, sightingId } = report;
  const now = useNow();
  const isActive = user.suspendedAt === null;
  const canOpenSighting = isActive && sighting?.visibility === 'public';
  return (
    <Card role="article" padding="lg" gap="md">
      <Row gap="sm" justify="space-between" isWrapping>
        <Tag
          tone="warning"
          icon={Flag}
          label={sightingId ? queue.reportedSighting : queue.reportedUser}
        />
        <Text variant="caption" color="textSecondary">
          {formatTimeAgo(report.createdAt, now)}
        </Text>
      </Row>
      <Column gap="xxs">
        <Text variant="calloutStrong">{report.reason}</Text>
        <Text variant="caption" color="textSecondary">
          {queue.reportedBy(report.reporterHandle ?? '')}
        </Text>
      </Column>
      <Divider />
      <ReportUser user={user} bio={sightingId ? undefined : user.bio} />
      {sighting && (
        <ReportSighting
          sighting={sighting}
          onOpen={
            canOpenSighting
              ? () => router.push(`/sighting/${sighting.id}`)
              : undefined
          }
        />
      )}
      {sightingId && !sighting && (
        <Text variant="callout" color="textSecondary">
          {queue.deletedSighting}
        </Text>
      )}
      <Row gap="sm" isWrapping>
        <ReportActionButton action="dismissReport" id={report.id} />
        {sighting && (
          <ReportActionButton action="hideSighting" id={sighting.id} />
        )}
        {isActive && user.role !== 'moderator' && (
          <ReportActionButton action="suspendUser" id={user.id} />
        )}
      </Row>
    </Card>
  );
}
