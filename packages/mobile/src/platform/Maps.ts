import type { Position } from '@fobless/shared';
import type { ComponentType, ReactNode } from 'react';

/** An area by its centre and its extent in degrees. */
export interface MapRegion extends Position {
  latDelta: number;
  lonDelta: number;
}

export interface MapMarker {
  id: string;
  position: Position;
  /** Read by screen readers. */
  label: string;
  /** Centred on `position`. */
  content: ReactNode;
}

export interface MapViewProps {
  region: MapRegion;
  /** While true, the map keeps `region` in view. */
  isFollowing: boolean;
  /** Called when the user pans or zooms. */
  onGesture: () => void;
  /** The heights that other views cover, in points. */
  insets: { top: number; bottom: number };
  /** A later marker is drawn over an earlier one. */
  markers: MapMarker[];
  dottedLine?: [from: Position, to: Position];
}

export interface Maps {
  /** False in an Android build without a Google Maps key, where `MapView` must not be mounted. */
  isAvailable(): boolean;
  /** Fills its parent, with north at the top. */
  MapView: ComponentType<MapViewProps>;
}
