import { router } from 'expo-router';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { SectionHeader } from '@/core/components/section-header';
import { strings as proposalStrings } from '@/features/proposals/strings';

import { strings } from '../../../strings';

/** The header of the list that the tab shows before a search. */
export function BrowseHeader({ title }: { readonly title: string }): ReactNode {
  return (
    <Column gap="lg" paddingY="xs">
      <RowGroup>
        <ListRow
          icon={Vote}
          title={proposalStrings.edits.title}
          subtitle={strings.editsHint}
          onPress={() => router.push('/edits')}
        />
      </RowGroup>
      <SectionHeader title={title} />
    </Column>
  );
}
