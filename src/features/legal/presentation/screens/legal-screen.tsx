import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { InfoRow } from '@/core/components/info-row';
import { Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { DismissTo } from '@/core/navigation/dismiss-to';
import { useServices } from '@/core/services/services-context';
import { SIZES, SPACING } from '@/core/theme/tokens';

import { strings } from '../../strings';
import {
  createEmailSection,
  LEGAL_PAGES,
  type LegalSection,
} from '../legal-pages';

function Section({ links, ...props }: LegalSection): ReactNode {
  const { showErrorToast } = useOverlays();

  function openLink(href: string): void {
    if (href.startsWith('/')) router.navigate(href);
    else openURL(href).catch(() => showErrorToast(strings.linkFailed));
  }

  return (
    <InfoRow {...props}>
      {links && (
        <Row
          isWrapping
          style={{ columnGap: SPACING.xl, marginBottom: -SPACING.sm }}
        >
          {links.map(({ label, href }) => (
            <Touchable
              key={href}
              role="link"
              onPress={() => openLink(href)}
              style={{
                maxWidth: '100%',
                minHeight: SIZES.touchTarget,
                justifyContent: 'center',
                paddingVertical: SPACING.md,
              }}
            >
              <Text variant="calloutStrong" color="primary">
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </InfoRow>
  );
}

export function LegalScreen(): ReactNode {
  const { page: pageId } = useLocalSearchParams<{ page: string }>();
  const { supportEmail } = useServices();
  const page = LEGAL_PAGES.find(({ id }) => id === pageId);
  if (!page) return <DismissTo href="/settings" />;

  return (
    <ScrollScreen title={page.title} offlineMessage={null}>
      <Text color="textSecondary">{page.introduction}</Text>
      <RowGroup>
        {page.id === 'contact' && supportEmail && (
          <Section {...createEmailSection(supportEmail)} />
        )}
        {page.sections.map((section) => (
          <Section key={section.title} {...section} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
