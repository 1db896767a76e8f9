import type { Point } from '@route-alarm/core';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, Polyline, type LatLng } from 'react-native-maps';
import { useOffline } from '@/services/network';
import { corner, palette } from '@/theme/tokens';

const GIVE_UP_MS = 15_000;
const EDGE = { top: 48, right: 40, bottom: 32, left: 40 };

interface RouteMapProps {
  from: Point;
  to: Point;
}

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

/** There is no event for failed tiles, so the map loads unseen and takes its place once drawn. */
function LoadingMap({ from, to }: RouteMapProps): ReactElement | null {
  const map = useRef<MapView>(null);
  const [state, setState] = useState<'loading' | 'drawn' | 'failed'>('loading');
  useEffect(() => {
    if (state !== 'loading') return;
    const timer = setTimeout(() => setState('failed'), GIVE_UP_MS);
    return () => clearTimeout(timer);
  }, [state]);
  if (state === 'failed') return null;

  const ends = [toLatLng(from), toLatLng(to)];
  const fit = (): void =>
    map.current?.fitToCoordinates(ends, { edgePadding: EDGE, animated: false });
  return (
    <View
      accessible
      role="img"
      aria-label="Map from the start to the destination"
      aria-hidden={state !== 'drawn'}
      style={[styles.frame, state !== 'drawn' && styles.unseen]}
    >
      <MapView
        ref={map}
        testID="route-map"
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        toolbarEnabled={false}
        onMapReady={fit}
        onMapLoaded={() => {
          if (state === 'loading') fit();
          setState('drawn');
        }}
      >
        <Polyline coordinates={ends} geodesic strokeColor={palette.deepMint} strokeWidth={4} />
        <Marker coordinate={toLatLng(from)} pinColor={palette.mint} />
        <Marker coordinate={toLatLng(to)} />
      </MapView>
    </View>
  );
}

export function RouteMap(props: RouteMapProps): ReactElement | null {
  // Google's map crashes Android without a key.
  const hasKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
  return useOffline() || !hasKey ? null : <LoadingMap key={JSON.stringify(props)} {...props} />;
}

const styles = StyleSheet.create({
  frame: { height: 200, borderRadius: corner.card, overflow: 'hidden', pointerEvents: 'none' },
  // Not quite 0: a view that is wholly transparent may never be drawn.
  unseen: { position: 'absolute', left: 0, right: 0, opacity: 0.01 },
});
