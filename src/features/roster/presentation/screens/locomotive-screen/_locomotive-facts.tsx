import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { TEXT_FIELDS } from '@/features/proposals/domain/entry';
import { strings as proposalStrings } from '@/features/proposals/strings';
import { formatHeritageName } from '@/features/railroads/presentation/format-heritage-name';

import { strings } from '../../../strings';
import { Fact, FactList } from '../../components/fact-list';

interface LocomotiveFactsProps {
  readonly entry: Schemas['Locomotive'] | null;
  readonly onSuggestNew: () => void;
}

export function LocomotiveFacts({
  entry,
  onSuggestNew,
}: LocomotiveFactsProps): ReactNode {
  if (!entry) {
    return (
      <Card padding="lg" gap="md">
        <Column gap="xxs">
          <Text variant="bodyStrong">{strings.locomotive.missingTitle}</Text>
          <Text variant="callout" color="textSecondary">
            {strings.locomotive.missingMessage}
          </Text>
        </Column>
        <Button
          label={proposalStrings.suggestNew}
          icon={Plus}
          variant="tinted"
          onPress={onSuggestNew}
        />
      </Card>
    );
  }
  const facts = {
    ...entry,
    scheme: entry.scheme && formatHeritageName(entry.scheme),
  };
  return (
    <Card paddingX="lg" paddingY="md">
      <FactList>
        {TEXT_FIELDS.locomotive.map((field) => (
          <Fact
            key={field}
            label={proposalStrings.fields[field]}
            value={facts[field]}
          />
        ))}
      </FactList>
    </Card>
  );
}
