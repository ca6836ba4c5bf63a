import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMITS } from '@/core/api/generated/limits';
import { Card } from '@/core/components/card';
import { BareInput } from '@/core/components/form/input';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { Divider, Row } from '@/core/components/layout';
import { useBarFontScaleLimit } from '@/core/theme/font-scale-limit';
import { useTheme } from '@/core/theme/theme';
import { DURATIONS_MS, SIZES, SPACING } from '@/core/theme/tokens';

import { useMapSearch } from '../../../../data/use-map-search';
import { strings } from '../../../../strings';
import { useAndroidBack } from '../../../hooks/use-android-back';
import type { FocusTarget } from '../../../hooks/use-focus-params';
import { SearchResults } from './_search-results';

/** Of the window's height: the results end above the keyboard. */
const MAX_RESULTS_FRACTION = 0.4;

interface SearchProps {
  readonly onSelect: (target: FocusTarget) => void;
  readonly onClose: () => void;
}

/** Opens in place of the search bar, above the dimmed map. */
export function Search({ onSelect, onClose }: SearchProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const fontScaleLimit = useBarFontScaleLimit();
  const [text, setText] = useState('');
  const search = useMapSearch(text);
  useAndroidBack(onClose);

  function selectFirstResult(): void {
    if (!search.isCurrent) return;
    const [sighting] = search.sightings;
    const [town] = search.towns;
    if (sighting) onSelect(sighting);
    else if (town) onSelect({ lat: town.lat, lng: town.lng });
  }

  return (
    <Animated.View
      aria-modal
      role="dialog"
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(DURATIONS_MS.short)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        // TalkBack stops on any clickable view that is not hidden.
        importantForAccessibility="no-hide-descendants"
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <Card
        style={{
          marginTop: insets.top + SPACING.sm,
          marginHorizontal: SPACING.lg,
        }}
      >
        <Row
          gap="md"
          style={{ minHeight: SIZES.control, paddingLeft: SPACING.lg }}
        >
          <Icon icon={SearchIcon} color="textSecondary" />
          <BareInput
            role="searchbox"
            aria-label={strings.search.placeholder}
            placeholder={strings.search.placeholder}
            value={text}
            maxLength={LIMITS.geography.maxTownQueryLength}
            maxFontSizeMultiplier={fontScaleLimit}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={setText}
            onSubmitEditing={selectFirstResult}
            style={{ alignSelf: 'stretch' }}
          />
          <IconButton
            icon={X}
            color="textSecondary"
            background="transparent"
            accessibilityLabel={strings.search.close}
            onPress={onClose}
          />
        </Row>
        <Divider />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * MAX_RESULTS_FRACTION }}
          contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
        >
          <SearchResults search={search} onSelect={onSelect} />
        </ScrollView>
      </Card>
    </Animated.View>
  );
}
