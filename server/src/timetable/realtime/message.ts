import { SECOND_MS } from '@transit/core/time';
import bindings, { type transit_realtime as Gtfs } from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs/minimal.js';
import { inSlices, type Steps } from '../../slices.ts';

export type { Gtfs };
export const gtfs = bindings.transit_realtime;

/** A message's fields by their tags: the field number, then the wire type for nested messages. */
const HEADER_TAG = (1 << 3) | 2;
const ENTITY_TAG = (2 << 3) | 2;
const WIRE_TYPE_BITS = 7;

/** 2200-01-01. Anything later is milliseconds or noise. */
const LAST_POSIX_SECOND = 7_258_118_400;

/** A field's value if the message has it. A decoded message shows 0 or '' for one that it lacks. */
export const given = <Message extends object, Field extends keyof Message>(
  message: Message | null | undefined,
  field: Field,
): NonNullable<Message[Field]> | undefined =>
  (message && Object.hasOwn(message, field) ? message[field] : undefined) ?? undefined;

/** Epoch milliseconds for POSIX seconds. Zero, which producers write for "none", gives none. */
export function instantOf(time: Gtfs.IFeedHeader['timestamp']): number | undefined {
  const seconds = typeof time === 'number' ? time : (time?.toNumber() ?? 0);
  return seconds > 0 && seconds < LAST_POSIX_SECOND ? seconds * SECOND_MS : undefined;
}

export const encodeMessage = (message: Gtfs.IFeedMessage): Uint8Array =>
  gtfs.FeedMessage.encode(gtfs.FeedMessage.fromObject(message)).finish();

function* forEachField(
  bytes: Uint8Array,
  wantedTag: number,
  visit: (field: Uint8Array) => void,
): Steps {
  const reader = protobuf.Reader.create(bytes);
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    if (tag === wantedTag) visit(reader.bytes());
    else reader.skipType(tag & WIRE_TYPE_BITS);
    yield;
  }
}

/** Throws on anything but a whole message that replaces the one before it. */
export async function readHeader(bytes: Uint8Array): Promise<Gtfs.IFeedHeader> {
  const headers: Uint8Array[] = [];
  await inSlices(forEachField(bytes, HEADER_TAG, (field) => (headers[0] = field)));
  if (headers.length === 0) throw new Error('it has no header');
  const header = gtfs.FeedHeader.decode(headers[0]);
  if (header.incrementality !== gtfs.FeedHeader.Incrementality.FULL_DATASET) {
    throw new Error('it holds only differences');
  }
  return header;
}

/** Decodes one entity at a time: a whole megabyte at once would hold up requests. */
export const forEachEntity = (bytes: Uint8Array, visit: (entity: Gtfs.IFeedEntity) => void) =>
  inSlices(
    forEachField(bytes, ENTITY_TAG, (field) => {
      const entity = gtfs.FeedEntity.decode(field);
      if (!entity.isDeleted) visit(entity);
    }),
  );
