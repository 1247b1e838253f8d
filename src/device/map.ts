import type {Coordinates} from '@hitoase/contract/regions';
import type {ReactNode, Ref} from 'react';
import type {Camera} from '../utils/mercator';

export interface MapMarker extends Coordinates {
  /** Changes whenever the look does: a phone draws each marker once. */
  key: string;
  label: string;
  /** Centred on the coordinates. */
  look: ReactNode;
  onPress: () => void;
}

export interface MapHandle {
  moveTo(camera: Camera): void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  label: string;
  scheme: 'light' | 'dark';
  markers?: MapMarker[];
  /** A picture, which takes no gestures. */
  still?: boolean;
  /** Set only once the user has allowed it. */
  showsUser?: boolean;
  /** How much of the top and the bottom lies under the app's controls. */
  inset?: number;
  onIdle?: (camera: Camera) => void;
  /** A tap that hit no marker. */
  onPress?: () => void;
}
