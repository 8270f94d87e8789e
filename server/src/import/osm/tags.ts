export type Tags = Partial<Record<string, string>>;

/** Keys that make a named thing a place to go to, the most telling first. */
export const CATEGORY_KEYS = [
  'amenity',
  'healthcare',
  'tourism',
  'shop',
  'leisure',
  'historic',
  'office',
  'craft',
  'aeroway',
  'aerialway',
  'natural',
  'man_made',
  'sport',
  'landuse',
  'building',
];

export const OTHER_NAME_KEYS = [
  'name:bg',
  'name:en',
  'int_name',
  'alt_name',
  'short_name',
  'official_name',
  'loc_name',
  'old_name',
];

/** Every other tag is dropped as the file is read. */
export const USED_KEYS = [
  ...CATEGORY_KEYS,
  ...OTHER_NAME_KEYS,
  ...['name', 'ref', 'type', 'place', 'public_transport', 'power', 'waterway', 'boundary'],
  ...['addr:housenumber', 'addr:street', 'addr:place', 'addr:suburb', 'addr:neighbourhood'],
  ...['highway', 'railway', 'service', 'footway', 'cycleway', 'path', 'area', 'junction'],
  ...['oneway', 'lanes', 'motorroad', 'sac_scale', 'incline'],
  ...['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'],
  ...['bridge', 'tunnel', 'layer', 'level', 'indoor'],
  ...['access', 'foot', 'locked', 'barrier', 'entrance', 'wheelchair'],
  ...['crossing', 'crossing_ref', 'crossing:signals', 'crossing:markings', 'traffic_signals:sound'],
];

export const isOneOf = (value: string | undefined, values: readonly string[]): boolean =>
  value !== undefined && values.includes(value);

/** Present, and not "no". */
export const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';
