import type { ComponentType, ReactElement, Ref } from 'react';

import type { Bounds, Position } from '../geography/position';

/** `zoom` is the Web Mercator level at which the world is 256 * 2^zoom pt wide. */
export interface MapCamera {
  readonly center: Position;
  readonly zoom: number;
}

export interface MapViewport extends MapCamera {
  readonly bounds: Bounds;
}

export interface MapPolyline {
  readonly id: string;
  readonly positions: readonly Position[];
  readonly color: string;
  readonly width: number;
}

/** Reuse the object of an unchanged marker, so that a phone can skip its render. */
export interface MapMarker {
  readonly id: string;
  readonly position: Position;
  /** Centred on `position`. A phone draws it once, as a bitmap. */
  readonly content: ReactElement;
  /** Changes whenever `content` looks different, to redraw the bitmap. */
  readonly appearanceKey: string;
  readonly accessibilityLabel: string;
  readonly zIndex?: number;
  readonly isDraggable?: boolean;
}

export interface MapHandle {
  readonly moveCamera: (camera: MapCamera) => void;
}

export interface MapViewProps {
  readonly ref?: Ref<MapHandle>;
  readonly initialCamera: MapCamera;
  /** In ascending order of `width`. A wider polyline draws above a narrower one. */
  readonly polylines: readonly MapPolyline[];
  readonly markers: readonly MapMarker[];
  /** False for a preview that ignores gestures. Defaults to true. */
  readonly isInteractive?: boolean;
  readonly showsUserLocation?: boolean;
  /** The area under floating controls, which the camera centre avoids. */
  readonly padding?: { readonly top: number; readonly bottom: number };
  /** Called when the map is ready, and after each camera movement ends. */
  readonly onViewportChange?: (viewport: MapViewport) => void;
  readonly onPress?: (position: Position) => void;
  readonly onMarkerPress?: (markerId: string) => void;
  readonly onMarkerDragEnd?: (markerId: string, position: Position) => void;
}

/** Fills its parent, in the colours of the current theme. */
export type MapViewComponent = ComponentType<MapViewProps>;
