import { decodePath, METRES_PER_DEGREE, metresPerDegreeEast } from '@transit/core/geo';
import type { Point, WalkLeg } from '@transit/core/model';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useSizing, useTheme } from '@/theme';
import { frameOf, type MapProps } from './map-frame';
import { GoalMark, MARK_SIZE, RiderMark } from './Marks';

/** Metres east and south of `origin`, which is how a page's axes run. */
const project = (origin: Point, { lat, lon }: Point) => ({
  x: (lon - origin.lon) * metresPerDegreeEast(origin.lat),
  y: (origin.lat - lat) * METRES_PER_DEGREE,
});

interface StreetsProps {
  leg: WalkLeg;
  origin: Point;
  pointsPerMetre: number;
  /** How much heavier than usual lines are drawn. */
  weight: number;
}

/** Everything that a new fix leaves as it is. */
const Streets = memo(function Streets({ leg, origin, pointsPerMetre, weight }: StreetsProps) {
  const { colors } = useTheme();
  const trace = (polyline: string) =>
    decodePath(polyline)
      .map((point) => project(origin, point))
      .map(({ x, y }, index) => {
        const [left, top] = [x, y].map((metres) => (metres * pointsPerMetre).toFixed(1));
        return `${index === 0 ? 'M' : 'L'}${left} ${top}`;
      })
      .join('');
  const traceAll = (areRoads: boolean) =>
    (leg.outlines ?? [])
      .filter(({ isRoad }) => isRoad === areRoads)
      .map(({ polyline }) => trace(polyline))
      .join('');
  const [roads, route] = [traceAll(true), trace(leg.polyline)];
  const roadWidth = Math.min(22, Math.max(6, 10 * pointsPerMetre));
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={traceAll(false)} stroke={colors.mapPath} strokeWidth={2} />
      <Path d={roads} stroke={colors.mapRoad} strokeWidth={roadWidth + 3} />
      <Path d={roads} stroke={colors.surface} strokeWidth={roadWidth} />
      <Path d={route} stroke={colors.surface} strokeWidth={10 * weight} />
      <Path
        d={route}
        stroke={colors.accent}
        strokeWidth={6 * weight}
        strokeDasharray={[0.1, 10 * weight]}
      />
    </G>
  );
});

/** The walk and the streets around it from the itinerary itself: no tiles, key or connection. */
export function DrawnMap({ leg, position, heading, zoom }: MapProps) {
  const { scale } = useSizing();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { centre, goal, widthM, heightM } = useMemo(() => frameOf(leg), [leg]);
  const weight = 1 + (scale - 1) / 4;
  const margin = 2 * MARK_SIZE * weight;
  const pointsPerMetre = zoom * Math.min((width - margin) / widthM, (height - margin) / heightM);

  const onPage = (point: Point) => {
    const { x, y } = project(centre, point);
    return { x: x * pointsPerMetre, y: y * pointsPerMetre };
  };
  const placed = (point: Point) => {
    const { x, y } = onPage(point);
    return `translate(${x} ${y}) scale(${weight})`;
  };
  const focus = onPage(zoom > 1 && position ? position : centre);

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {pointsPerMetre > 0 && (
        <Svg width={width} height={height}>
          <G transform={`translate(${width / 2 - focus.x} ${height / 2 - focus.y})`}>
            <Streets leg={leg} origin={centre} pointsPerMetre={pointsPerMetre} weight={weight} />
            <G transform={placed(goal)}>
              <GoalMark />
            </G>
            {position && (
              <G transform={placed(position)}>
                <RiderMark heading={heading} />
              </G>
            )}
          </G>
        </Svg>
      )}
    </View>
  );
}
