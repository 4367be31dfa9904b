import type { Coordinates } from './location';

export interface CourtPin extends Coordinates {
  id: string;
  name: string;
}

/** The map fills its parent and frames all of `pins`. */
export interface CourtMapProps {
  pins: readonly CourtPin[];
  isDark: boolean;
  pinColor: string;
  onPinPress?: (courtId: string) => void;
  /** Called once the tiles are drawn. Until then the screen reserves no space for the map. */
  onLoad: () => void;
}
