import { compact } from 'es-toolkit';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import type { Position } from '@/core/geography/position';
import { isInServiceArea } from '@/core/geography/service-area';
import type {
  MapCamera,
  MapHandle,
  MapViewport,
} from '@/core/services/map-view';
import { useServices } from '@/core/services/services-context';
import { useHomePosition } from '@/features/auth/data/use-current-user';
import { COUNTRY_CAMERA } from '@/features/tracks/domain/cameras';

import { isSameCamera, ZOOMS } from '../../domain/camera';

export interface MapCameraState {
  readonly mapRef: RefObject<MapHandle | null>;
  /** The device's position, else home, else the country. */
  readonly defaultCamera: MapCamera;
  readonly viewport: MapViewport | undefined;
  readonly hasLocation: boolean;
  readonly moveCamera: (camera: MapCamera) => void;
  readonly showLocation: (position: Position) => void;
  readonly handleViewportChange: (viewport: MapViewport) => void;
}

/** Follows the default camera as it becomes known, until the user moves the map. */
export function useMapCamera(): MapCameraState {
  const { location } = useServices();
  const home = useHomePosition();
  const mapRef = useRef<MapHandle>(null);
  const hasUserMoved = useRef(false);
  const [viewport, setViewport] = useState<MapViewport>();
  const [devicePosition, setDevicePosition] = useState<Position>();

  useEffect(() => {
    // Only the locate button asks for the permission.
    void location.getPermissionStatus().then(async (status) => {
      if (status === 'granted' || status === 'approximate_only')
        (await location.getCurrentPosition({ isSilent: true })).map(
          setDevicePosition
        );
    });
  }, [location]);

  const localPosition =
    devicePosition && isInServiceArea(devicePosition) ? devicePosition : null;
  const localCameras = compact([localPosition, home]).map((center) => ({
    center,
    zoom: ZOOMS.region,
  }));
  const defaultCamera = localCameras[0] ?? COUNTRY_CAMERA;

  const showDefaultCamera = useEffectEvent(() => {
    if (!hasUserMoved.current) mapRef.current?.moveCamera(defaultCamera);
  });
  useEffect(
    () => showDefaultCamera(),
    [defaultCamera.center.lat, defaultCamera.center.lng]
  );

  function moveCamera(camera: MapCamera): void {
    hasUserMoved.current = true;
    mapRef.current?.moveCamera(camera);
  }

  return {
    mapRef,
    defaultCamera,
    viewport,
    hasLocation: devicePosition !== undefined,
    moveCamera,
    showLocation(center) {
      setDevicePosition(center);
      moveCamera({ center, zoom: Math.max(viewport?.zoom ?? 0, ZOOMS.town) });
    },
    handleViewportChange(nextViewport) {
      hasUserMoved.current ||= [...localCameras, COUNTRY_CAMERA].every(
        (camera) => !isSameCamera(camera, nextViewport)
      );
      setViewport(nextViewport);
    },
  };
}
