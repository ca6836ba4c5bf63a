import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/core/theme/tokens';

export const SHEET_INDEXES = { collapsed: 0, half: 1, expanded: 2 } as const;
/** The legend and the locate button, with the gap below them. */
export const BOTTOM_CONTROLS_HEIGHT = SIZES.touchTarget + SPACING.md;
/** The minimum distance from the top controls to the bottom controls. */
export const BOTTOM_CONTROLS_MARGIN = SPACING.xl;

/** A measurement replaces `topControls` and `sheetHeader`, but not `tabBar`. */
const ESTIMATED_HEIGHTS = { topControls: 112, sheetHeader: 82, tabBar: 80 };
const HALF_SHEET_LIST = {
  screenFraction: 0.23,
  minHeight: 148,
  maxHeight: 230,
};

export interface MapLayout {
  readonly sheetHeights: { readonly collapsed: number; readonly half: number };
  /** Where the expanded sheet ends. It covers top controls that leave no room. */
  readonly sheetTopInset: number;
  /** It includes the bottom controls, which would hide the map's logo. */
  readonly padding: { readonly top: number; readonly bottom: number };
  /** The area that the camera fits pins into. */
  readonly fitSize: { readonly width: number; readonly height: number };
  readonly setTopControlsHeight: (height: number) => void;
  readonly setSheetHeaderHeight: (height: number) => void;
  readonly setSheetIndex: (index: number) => void;
  readonly sheetIndex: number;
}

export function useMapLayout(): MapLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [topControlsHeight, setTopControlsHeight] = useState(
    ESTIMATED_HEIGHTS.topControls
  );
  const [sheetHeaderHeight, setSheetHeaderHeight] = useState(
    ESTIMATED_HEIGHTS.sheetHeader
  );
  const [sheetIndex, setSheetIndex] = useState<number>(SHEET_INDEXES.half);

  const { screenFraction, minHeight, maxHeight } = HALF_SHEET_LIST;
  const topInset = insets.top + topControlsHeight;
  const screenHeight = height - ESTIMATED_HEIGHTS.tabBar;
  const preferredHalfHeight =
    sheetHeaderHeight +
    clamp(Math.round(height * screenFraction), minHeight, maxHeight);
  // A taller half sheet would cover the bottom controls.
  const maxHalfHeight =
    screenHeight - topInset - BOTTOM_CONTROLS_MARGIN - BOTTOM_CONTROLS_HEIGHT;
  const halfHeight = clamp(
    maxHalfHeight,
    sheetHeaderHeight + SIZES.touchTarget,
    preferredHalfHeight
  );
  // An expanded sheet keeps the half sheet's viewport, and so its list.
  const sheetHeight =
    sheetIndex === SHEET_INDEXES.collapsed ? sheetHeaderHeight : halfHeight;
  const padding = {
    top: topInset,
    bottom: sheetHeight + BOTTOM_CONTROLS_HEIGHT,
  };
  const mapHeight = screenHeight - padding.top - padding.bottom;

  return {
    sheetHeights: { collapsed: sheetHeaderHeight, half: halfHeight },
    sheetTopInset: Math.min(
      padding.top,
      screenHeight - halfHeight - SIZES.touchTarget
    ),
    padding,
    fitSize: {
      width: width - 2 * SIZES.touchTarget,
      height: Math.max(mapHeight - SIZES.touchTarget, SIZES.touchTarget),
    },
    sheetIndex,
    setTopControlsHeight,
    setSheetHeaderHeight,
    setSheetIndex,
  };
}
