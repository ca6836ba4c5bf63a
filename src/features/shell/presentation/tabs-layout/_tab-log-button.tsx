import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import {
  MAX_CHROME_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from '@/core/theme/tokens';
import { useOpenLogForm } from '@/features/sightings/presentation/use-open-log-form';

import { strings } from '../../strings';
import { TAB_ITEM_STYLE } from './_tab-item';

export function TabLogButton(): ReactNode {
  const { colors } = useTheme();
  const openLogForm = useOpenLogForm();
  return (
    <Touchable
      aria-label={strings.logSighting}
      onPress={openLogForm}
      style={[TAB_ITEM_STYLE, { marginTop: -SIZES.tabButtonOverhang }]}
    >
      <Column
        padding="md"
        style={{
          borderRadius: RADII.full,
          backgroundColor: colors.primary,
          boxShadow: `0px 0px 0px ${SPACING.xs}px ${colors.surface}`,
        }}
      >
        <Icon icon={Plus} size="lg" color="onPrimary" />
      </Column>
      <Text
        variant="micro"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {strings.tabs.log}
      </Text>
    </Touchable>
  );
}
