import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { goBack } from '@/core/navigation/go-back';
import { SuspensionNotice } from '@/features/auth/presentation/components/suspension-notice';

import { strings } from '../../../strings';

export function SuspendedStep(): ReactNode {
  return (
    <ScrollScreen
      kind="modal"
      offlineMessage={null}
      footer={
        <Button
          label={strings.keepBrowsing}
          variant="neutral"
          onPress={goBack}
        />
      }
    >
      <SuspensionNotice />
    </ScrollScreen>
  );
}
