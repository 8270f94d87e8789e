import type { WalkFeature } from '@transit/core/model';
import { ROAD_RANK, type Pavement, type WayProfile } from '../../streets/data.ts';
import { crossingKindOf, isBarred } from './node-rules.ts';
import { isOneOf, isSet, type Tags } from './tags.ts';

const ROAD_RANKS = new Map<string, number>([
  ['service', ROAD_RANK.service],
  ['living_street', ROAD_RANK.minor],
  ['residential', ROAD_RANK.minor],
  ['unclassified', ROAD_RANK.minor],
  ['road', ROAD_RANK.minor],
  ['tertiary', ROAD_RANK.tertiary],
  ['busway', ROAD_RANK.tertiary],
  ['secondary', ROAD_RANK.secondary],
  ['primary', ROAD_RANK.primary],
  ['trunk', ROAD_RANK.trunk],
  ['motorway', ROAD_RANK.motorway],
]);
/** By road rank, for a road with traffic both ways. */
const HALF_WIDTH_M = [2.5, 4, 5, 6, 7, 7, 7];
const ONE_WAY_WIDTH_SHARE = 0.75;
const LANE_WIDTH_M = 3;
const KERB_TO_WALKER_M = 1.5;

const PATH_EFFORT = new Map([
  ['footway', 1],
  ['pedestrian', 1],
  ['platform', 1.1],
  ['elevator', 1.5],
  ['corridor', 1.6],
  ['path', 1.25],
  ['cycleway', 1.6],
  ['bridleway', 1.8],
  ['steps', 2],
  ['track', 1.5],
  ['service', 1.4],
]);
const SHARED_CYCLEWAY_EFFORT = 1.1;
/** Buildings shut at night, and no fix reaches inside them. */
const INDOOR_EFFORT = 1.6;
/** Ways for customers and visitors are for getting to a place, not for passing through. */
const VISITORS_ONLY_EFFORT = 3;
const ROAD_TUNNEL_EFFORT = 2.5;

const DRIVEWAYS = ['driveway', 'parking_aisle', 'drive-through', 'emergency_access'];
const FOOT_WELCOME = ['yes', 'designated', 'permissive', 'official'];
const VISITORS_ONLY = ['destination', 'customers', 'customer'];
const HIKING_GRADES_TO_WALK = ['strolling', 'hiking'];
const RAILWAYS = ['rail', 'light_rail', 'narrow_gauge'];

function pavementOn(side: 'left' | 'right', tags: Tags): Pavement {
  const value = tags[`sidewalk:${side}`] ?? tags['sidewalk:both'] ?? tags.sidewalk;
  if (isOneOf(value, ['yes', 'both', side])) return 'yes';
  if (value === 'separate' || tags.foot === 'use_sidepath') return 'separate';
  return isOneOf(value, ['no', 'none', 'left', 'right']) ? 'no' : 'unknown';
}

const isTunnel = ({ tunnel }: Tags) => isSet(tunnel) && tunnel !== 'building_passage';

function levelOf(tags: Tags): number {
  const layer = Number.parseInt(tags.layer ?? '', 10) || 0;
  if (isSet(tags.bridge)) return Math.max(1, layer);
  if (isTunnel(tags)) return Math.min(-1, layer);
  return layer || Number.parseInt(tags.level ?? '', 10) || 0;
}

function featureOf(tags: Tags): WalkFeature | undefined {
  if (tags.highway === 'steps') {
    return tags.incline === 'up' ? 'stepsUp' : tags.incline === 'down' ? 'stepsDown' : 'steps';
  }
  if (tags.highway === 'elevator') return 'lift';
  if (isTunnel(tags)) return 'underpass';
  return isSet(tags.bridge) ? 'footbridge' : undefined;
}

function isPublic(tags: Tags, rank: number): boolean {
  if (isBarred(tags)) return false;
  if (tags.sac_scale && !isOneOf(tags.sac_scale, HIKING_GRADES_TO_WALK)) return false;
  const isForMotors =
    rank === ROAD_RANK.motorway || tags.motorroad === 'yes' || tags.highway === 'busway';
  const hasPavement = pavementOn('left', tags) === 'yes' || pavementOn('right', tags) === 'yes';
  return !isForMotors || hasPavement || isOneOf(tags.foot, FOOT_WELCOME);
}

function halfWidthOf(tags: Tags, { rank, isOneWay }: WayProfile): number {
  const lanes = Number(tags.lanes);
  if (lanes >= 1 && lanes <= 8) return (lanes * LANE_WIDTH_M) / 2 + KERB_TO_WALKER_M;
  return Math.max(HALF_WIDTH_M[0], HALF_WIDTH_M[rank] * (isOneWay ? ONE_WAY_WIDTH_SHARE : 1));
}

function kindOf(tags: Tags, highway: string): WayProfile['kind'] | undefined {
  if (highway === 'steps') return 'steps';
  if (highway === 'track') return 'driveway';
  if (highway === 'service' && (isOneOf(tags.service, DRIVEWAYS) || tags.area === 'yes')) {
    return 'driveway';
  }
  if (ROAD_RANKS.has(highway)) return tags.area === 'yes' ? undefined : 'road';
  return PATH_EFFORT.has(highway) ? 'path' : undefined;
}

function plainProfile(kind: WayProfile['kind'], tags: Tags): WayProfile {
  return {
    kind,
    isPublic: false,
    effort: 1,
    level: levelOf(tags),
    rank: 0,
    isOneWay: false,
    halfWidthM: 0,
    pavements: ['unknown', 'unknown'],
  };
}

export function trackProfile(tags: Tags): WayProfile | undefined {
  if (tags.railway === 'tram') return plainProfile('tram', tags);
  return isOneOf(tags.railway, RAILWAYS) ? plainProfile('rail', tags) : undefined;
}

export function highwayProfile(tags: Tags): WayProfile | undefined {
  const highway =
    tags.highway?.replace(/_link$/, '') ?? (tags.railway === 'platform' && 'platform');
  const kind = highway && kindOf(tags, highway);
  if (!kind) return undefined;

  const profile = plainProfile(kind, tags);
  profile.name = highway === 'platform' ? undefined : tags.name;
  profile.rank = ROAD_RANKS.get(highway) ?? 0;
  profile.isPublic = isPublic(tags, profile.rank);
  if (kind === 'road') {
    if (tags.junction === 'roundabout') profile.isRoundabout = true;
    profile.isOneWay = profile.isRoundabout ?? isSet(tags.oneway);
    profile.halfWidthM = halfWidthOf(tags, profile);
    if (isTunnel(tags)) profile.effort = ROAD_TUNNEL_EFFORT;
  } else {
    const isShared = highway === 'cycleway' && isOneOf(tags.foot, FOOT_WELCOME);
    profile.effort = isShared ? SHARED_CYCLEWAY_EFFORT : (PATH_EFFORT.get(highway) ?? 1);
    if (isSet(tags.indoor)) profile.effort *= INDOOR_EFFORT;
    if (kind !== 'driveway') profile.feature = featureOf(tags);
    if ([tags.footway, tags.cycleway, tags.path].includes('crossing')) {
      profile.crossing = crossingKindOf(tags);
    }
  }
  if (kind === 'road' || kind === 'driveway') {
    profile.pavements = [pavementOn('left', tags), pavementOn('right', tags)];
  }
  if (isOneOf(tags.foot ?? tags.access, VISITORS_ONLY)) profile.effort *= VISITORS_ONLY_EFFORT;
  return profile;
}
