import type { Coordinates } from '@fitness/core';
import Constants from 'expo-constants';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/lib/theme';
import { RadiusDrawing } from './RadiusDrawing';

const METRES_PER_DEGREE = 111_195;
const RADII_IN_VIEW = 3;
const FILL_ALPHA = '33';

interface PlaceMapProps {
  pin: Coordinates | null;
  radiusM: number;
  onPinChange: (pin: Coordinates) => void;
}

function GoogleMap({ pin, radiusM, onPinChange }: PlaceMapProps): ReactElement {
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const centre = pin && { latitude: pin.lat, longitude: pin.lng };

  useEffect(() => {
    if (!ready || !pin) return;
    const span = (RADII_IN_VIEW * radiusM) / METRES_PER_DEGREE;
    map.current?.animateToRegion({
      latitude: pin.lat,
      longitude: pin.lng,
      latitudeDelta: span,
      longitudeDelta: span,
    });
  }, [ready, pin, radiusM]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View className="gap-1.5">
      <View className="h-60 overflow-hidden rounded-lg border border-border">
        <MapView
          ref={map}
          provider={PROVIDER_GOOGLE}
          accessibilityLabel="Map"
          style={{ flex: 1 }}
          toolbarEnabled={false}
          onMapReady={() => setReady(true)}
          onPress={movePin}
          onPoiClick={movePin}
        >
          {centre && <Marker coordinate={centre} pinColor={palette.primary} draggable onDragEnd={movePin} />}
          {centre && (
            <Circle
              center={centre}
              radius={radiusM}
              strokeWidth={2}
              strokeColor={palette.primary}
              fillColor={palette.primary + FILL_ALPHA}
            />
          )}
        </MapView>
      </View>
      <Text variant="muted">Tap the map to place the pin.</Text>
    </View>
  );
}

/** Google's map crashes the app when the build has no key for it. */
export function PlaceMap(props: PlaceMapProps): ReactElement {
  const hasKey = Constants.expoConfig?.extra?.hasMapsKey as Record<string, boolean> | undefined;
  return hasKey?.[Platform.OS] ? <GoogleMap {...props} /> : <RadiusDrawing radiusM={props.radiusM} />;
}
