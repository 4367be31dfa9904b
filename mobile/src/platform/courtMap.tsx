import {
  Camera,
  CircleLayer,
  MapView,
  ShapeSource,
  StyleURL,
  setAccessToken,
  setTelemetryEnabled,
  type CameraStop,
} from '@rnmapbox/maps';
import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { lightColors } from '../constants/theme';
import type { Coordinates } from './location';

export interface CourtPin extends Coordinates {
  id: string;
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

const MAX_ZOOM_LEVEL = 17;
const SINGLE_PIN_ZOOM_LEVEL = 14;
const FRAME_PADDING = { paddingTop: 32, paddingRight: 32, paddingBottom: 32, paddingLeft: 32 };

function framePins(pins: readonly CourtPin[]): CameraStop {
  const latitudes = pins.map((pin) => pin.lat);
  const longitudes = pins.map((pin) => pin.lng);
  const northEast = [Math.max(...longitudes), Math.max(...latitudes)];
  const southWest = [Math.min(...longitudes), Math.min(...latitudes)];
  return pins.length === 1
    ? { centerCoordinate: northEast, zoomLevel: SINGLE_PIN_ZOOM_LEVEL }
    : { bounds: { ne: northEast, sw: southWest }, padding: FRAME_PADDING };
}

function toFeatureCollection(pins: readonly CourtPin[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: pins.map(({ id, lat, lng }) => ({
      type: 'Feature',
      properties: { courtId: id },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}

function PinMap({ pins, isDark, pinColor, onPinPress, onLoad }: CourtMapProps) {
  // A new camera object moves the map, which would undo the user's panning on each render.
  const camera = useMemo(() => framePins(pins), [pins]);

  function handlePress({ features }: { features: GeoJSON.Feature[] }) {
    const courtId: unknown = features[0]?.properties?.courtId;
    if (typeof courtId === 'string') onPinPress?.(courtId);
  }

  // onMapLoadingError is not handled, because it also fires for one bad tile of a usable map.
  return (
    <MapView
      style={styles.map}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      // Android's SurfaceView ignores its parent's rounded corners and opacity.
      surfaceView={false}
      // Otherwise Android gives a vertical drag to the enclosing ScrollView.
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingMap={onLoad}
    >
      <Camera {...camera} maxZoomLevel={MAX_ZOOM_LEVEL} animationMode="none" />
      <ShapeSource id="courts" shape={toFeatureCollection(pins)} onPress={handlePress}>
        <CircleLayer
          id="court-pins"
          style={{
            circleColor: pinColor,
            circleRadius: 8,
            circleStrokeColor: lightColors.card,
            circleStrokeWidth: 3,
          }}
        />
      </ShapeSource>
    </MapView>
  );
}

/** Resolves with whether Mapbox is usable. */
async function initializeMapbox(accessToken: string): Promise<boolean> {
  try {
    await setAccessToken(accessToken);
    setTelemetryEnabled(false);
    return true;
  } catch {
    return false;
  }
}

export function createCourtMap(accessToken: string): ComponentType<CourtMapProps> {
  let initialization: Promise<boolean> | undefined;

  return function CourtMap(props) {
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      initialization ??= initializeMapbox(accessToken);
      void initialization.then(setIsInitialized);
    }, []);
    return isInitialized && props.pins.length > 0 ? <PinMap {...props} /> : null;
  };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
