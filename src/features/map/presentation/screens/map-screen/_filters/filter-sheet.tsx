import type BottomSheet from '@gorhom/bottom-sheet';
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertText } from '@/core/components/alert-text';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/layout';
import { SIZES, SPACING } from '@/core/theme/tokens';

import { DEFAULT_FILTERS, type MapFilters } from '../../../../domain/filters';
import { strings } from '../../../../strings';
import { MapSheet } from '../../../components/map-sheet';
import { useAndroidBack } from '../../../hooks/use-android-back';
import { FilterFields } from './_filter-fields';

const BACKDROP_OPACITY = 0.35;

interface FilterSheetProps {
  readonly onChange: (changes: Partial<MapFilters>) => void;
  readonly onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
      // A screen reader would activate it with a tap at its centre, which the
      // sheet covers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

/** Each choice applies at once, so that the map behind shows its effect. */
export function FilterSheet({
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = (): void => sheetRef.current?.close();
  useAndroidBack(closeSheet);

  return (
    <MapSheet
      // The sheet can ignore a resize of its container that makes it full height.
      key={`${height}:${insets.top}`}
      ref={sheetRef}
      topInset={insets.top + SPACING.sm}
      enablePanDownToClose
      backdropComponent={Backdrop}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <Column
          onAccessibilityEscape={closeSheet}
          // A flattened view receives no escape gesture.
          collapsable={false}
          gap="lg"
          paddingX="lg"
          style={{ paddingBottom: SIZES.tabButtonOverhang + SPACING.lg }}
        >
          <Row gap="md">
            <AlertText role="heading" variant="title" isFlexible>
              {strings.filters.title}
            </AlertText>
            <Button
              label={strings.filters.reset}
              variant="plain"
              isCompact
              onPress={() => onChange(DEFAULT_FILTERS)}
            />
          </Row>
          <FilterFields onChange={onChange} />
          <Button label={strings.filters.done} onPress={closeSheet} />
        </Column>
      </BottomSheetScrollView>
    </MapSheet>
  );
}
