import type { Point } from '@transit/core/model';
import { itemsOf } from '../../grouping.ts';
import type { FeedArchive } from './archive.ts';
import { Column, groupRows } from './columns.ts';
import { MAX_SEQUENCE } from './stop-times.ts';
import { readTable } from './table.ts';

const UNITS_PER_DEGREE = 1e6;

/** Gives a shape's points in order; none for a shape that the feed lacks. */
export type ShapeFinder = (shapeId: string) => Point[];

export async function readShapes(archive: FeedArchive, wanted: Set<string>): Promise<ShapeFinder> {
  const indexOf = new Map([...wanted].map((id, index) => [id, index]));
  const [shape, sequence, lat, lon] = Array.from({ length: 4 }, () => new Column());
  await readTable(
    archive,
    {
      file: 'shapes.txt',
      isOptional: true,
      required: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
    },
    (row, at) => {
      const index = indexOf.get(row.id(at.shape_id));
      if (index === undefined) return;
      shape.push(index);
      sequence.push(row.whole(at.shape_pt_sequence, MAX_SEQUENCE));
      lat.push(Math.round(row.degrees(at.shape_pt_lat, 90) * UNITS_PER_DEGREE));
      lon.push(Math.round(row.degrees(at.shape_pt_lon, 180) * UNITS_PER_DEGREE));
    },
  );

  const byShape = groupRows(shape.values, indexOf.size, sequence.values);
  const [lats, lons] = [lat.values, lon.values];
  return (shapeId) => {
    const index = indexOf.get(shapeId);
    if (index === undefined) return [];
    return Array.from(itemsOf(byShape, index), (row) => ({
      lat: lats[row] / UNITS_PER_DEGREE,
      lon: lons[row] / UNITS_PER_DEGREE,
    }));
  };
}
