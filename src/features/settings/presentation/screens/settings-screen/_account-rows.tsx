import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { useHomePosition } from '@/features/auth/data/use-current-user';
import { useLocality } from '@/features/tracks/data/use-locality';

import { strings } from '../../../strings';

export function AccountRows(): ReactNode {
  const { home, homeSet, homeNotSet, blocked } = strings.account;
  const homePosition = useHomePosition();
  const localityName = useLocality(homePosition)?.locality;
  return (
    <RowGroup>
      <ListRow
        title={home}
        subtitle={homePosition ? (localityName ?? homeSet) : homeNotSet}
        icon={House}
        tone="blue"
        onPress={() => router.navigate('/settings/home')}
      />
      <ListRow
        title={blocked}
        icon={Ban}
        tone="pink"
        onPress={() => router.navigate('/settings/blocked')}
      />
    </RowGroup>
  );
}
