import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import Radar from 'lucide-react-native/icons/radar';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import { LIMITS } from '@/core/api/generated/limits';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { formatDistance } from '@/core/format/text';
import { useTheme } from '@/core/theme/theme';
import { SIZES, SPACING } from '@/core/theme/tokens';
import type { CurrentUser } from '@/features/auth/data/use-current-user';

import { strings } from '../../../strings';
import { useAlertSettings } from '../../hooks/use-alert-settings';

const RADIUS_STEP_MI = 5;
const SAVE_DELAY_MS = 1000;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const { minAlertRadiusMi, maxAlertRadiusMi } = LIMITS.accounts;

export function AlertRadius({
  user,
}: {
  readonly user: CurrentUser;
}): ReactNode {
  const { colors } = useTheme();
  const { settings, saveSettings } = useAlertSettings(user);
  const isOnline = useIsOnline();
  const [draggedRadiusMi, setDraggedRadiusMi] = useState<number | null>(null);
  const radiusMi = draggedRadiusMi ?? settings.alertRadiusMi;
  const radiusText = formatDistance(radiusMi);

  function saveRadius(alertRadiusMi: number): void {
    setDraggedRadiusMi(null);
    saveSettings({ alertRadiusMi });
  }

  function adjustRadius({ nativeEvent }: AccessibilityActionEvent): void {
    if (!isOnline) return;
    const stepMi =
      nativeEvent.actionName === 'increment' ? RADIUS_STEP_MI : -RADIUS_STEP_MI;
    setDraggedRadiusMi(
      clamp(radiusMi + stepMi, minAlertRadiusMi, maxAlertRadiusMi)
    );
  }

  // A screen reader changes the value without a release event.
  const savePendingRadius = useEffectEvent(() => {
    if (draggedRadiusMi !== null) saveRadius(draggedRadiusMi);
  });
  useEffect(() => {
    if (draggedRadiusMi === null) return;
    const timer = setTimeout(() => savePendingRadius(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draggedRadiusMi]);
  // The screen can close before the timer fires.
  useEffect(() => () => savePendingRadius(), []);

  return (
    <Column
      // On iOS the slider's container hides it from VoiceOver, and only
      // `accessibilityRole` gives a view the adjustable trait.
      accessible
      accessibilityRole="adjustable"
      aria-label={strings.settings.radius}
      aria-valuetext={radiusText}
      aria-disabled={!isOnline}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustRadius}
    >
      <ListRow
        icon={Radar}
        tone="blue"
        title={strings.settings.radius}
        value={radiusText}
      />
      <Slider
        testID="radius-slider"
        importantForAccessibility="no-hide-descendants"
        minimumValue={minAlertRadiusMi}
        maximumValue={maxAlertRadiusMi}
        step={RADIUS_STEP_MI}
        value={settings.alertRadiusMi}
        disabled={!isOnline}
        tapToSeek
        onValueChange={setDraggedRadiusMi}
        onSlidingComplete={saveRadius}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.trackOther}
        thumbTintColor={colors.primary}
        style={{ height: SIZES.touchTarget, marginTop: -SPACING.sm }}
      />
    </Column>
  );
}
