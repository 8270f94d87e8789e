import { METRES_PER_DEGREE, metresPerDegreeEast } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type MapStyleElement } from 'react-native-maps';
import Svg from 'react-native-svg';
import { hasMapKey } from '@/services/device';
import { useSizing, useTheme, type Colors } from '@/theme';
import { DrawnMap } from './DrawnMap';
import { frameOf, type MapProps } from './map-frame';
import { GoalMark, MARK_SIZE, RiderMark } from './Marks';

const MARGIN = 1.5;
const GLIDE_MS = 400;
const MIDDLE = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

const styleOf = (colors: Colors): MapStyleElement[] => [
  { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
  { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.surface }] },
  { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: colors.mapRoad }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapPath }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.text }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
];

function Pin({ at, turn, children }: { at: Point; turn?: number; children: ReactNode }) {
  const viewBox = [-MARK_SIZE / 2, -MARK_SIZE / 2, MARK_SIZE, MARK_SIZE].join(' ');
  return (
    <Marker coordinate={toLatLng(at)} anchor={MIDDLE} rotation={turn} flat tappable={false}>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox={viewBox}>
        {children}
      </Svg>
    </Marker>
  );
}

function GoogleMap({ leg, position, heading, zoom, isFull }: MapProps) {
  const { colors, isDark } = useTheme();
  const { reduceMotion } = useSizing();
  const map = useRef<MapView>(null);
  const { path, centre, goal, widthM, heightM } = useMemo(() => frameOf(leg), [leg]);
  const route = useMemo(() => path.map(toLatLng), [path]);
  const mapStyle = useMemo(() => styleOf(colors), [colors]);
  const focus = zoom > 1 && position ? position : centre;
  const region = useMemo(
    () => ({
      ...toLatLng(focus),
      latitudeDelta: (MARGIN * heightM) / zoom / METRES_PER_DEGREE,
      longitudeDelta: (MARGIN * widthM) / zoom / metresPerDegreeEast(focus.lat),
    }),
    [focus, widthM, heightM, zoom],
  );
  useEffect(() => {
    // Android refuses a glide of no time.
    map.current?.animateToRegion(region, reduceMotion ? 1 : GLIDE_MS);
  }, [region, reduceMotion]);

  return (
    <MapView
      ref={map}
      provider="google"
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      customMapStyle={mapStyle}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isFull}
      zoomEnabled={isFull}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <Polyline coordinates={route} strokeColor={colors.accent} strokeWidth={6} />
      <Pin at={goal}>
        <GoalMark />
      </Pin>
      {position && (
        <Pin at={position} turn={heading ?? 0}>
          <RiderMark heading={heading === null ? null : 0} />
        </Pin>
      )}
    </MapView>
  );
}

export const StreetMap = (props: MapProps) =>
  hasMapKey() ? <GoogleMap {...props} /> : <DrawnMap {...props} />;
