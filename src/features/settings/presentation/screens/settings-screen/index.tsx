import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { SectionHeader } from '@/core/components/section-header';
import { SegmentedControl } from '@/core/components/segmented-control';
import { Text } from '@/core/components/text';
import { useSession } from '@/core/session/session-context';
import { useStoreState } from '@/core/stores/use-store';
import { themePreferenceStore } from '@/core/theme/theme-preference';
import { AlertSettings } from '@/features/alerts/presentation/components/alert-settings';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { useChangeTheme } from '@/features/auth/data/use-theme-sync';
import { LEGAL_PAGES } from '@/features/legal/presentation/legal-pages';

import { strings } from '../../../strings';
import { AccountCard } from './_account-card';
import { AccountRows } from './_account-rows';
import { SessionRows } from './_session-rows';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: strings.theme[value],
}));

function Section({
  title,
  children,
}: PropsWithChildren<{ readonly title: string }>): ReactNode {
  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}

export function SettingsScreen(): ReactNode {
  const { session } = useSession();
  const { data: user } = useCurrentUser();
  const theme = useStoreState(
    themePreferenceStore,
    (state) => state.preference
  );
  const changeTheme = useChangeTheme();
  const version = Constants.expoConfig?.version;

  return (
    <ScrollScreen title={strings.title} offlineMessage={strings.offline}>
      <AccountCard />
      <Section title={strings.theme.title}>
        <SegmentedControl
          accessibilityLabel={strings.theme.label}
          options={THEME_OPTIONS}
          value={theme}
          onChange={changeTheme}
        />
      </Section>
      {user && (
        <>
          <AlertSettings />
          <Section title={strings.account.title}>
            <AccountRows />
          </Section>
        </>
      )}
      <Section title={strings.about}>
        <RowGroup>
          {LEGAL_PAGES.map(({ id, title, icon }) => (
            <ListRow
              key={id}
              title={title}
              icon={icon}
              tone="neutral"
              onPress={() => router.navigate(`/legal/${id}`)}
            />
          ))}
        </RowGroup>
      </Section>
      {session && <SessionRows />}
      {version !== undefined && (
        <Text variant="caption" color="textSecondary" isCentered>
          {strings.version(version)}
        </Text>
      )}
    </ScrollScreen>
  );
}
