import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { errorBodySchema, type ErrorCode } from '@transit/core/model';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RequestFault } from '../faults.ts';
import type { Surroundings } from '../surroundings.ts';

// prettier-ignore
const ANSWERS: Record<ErrorCode, [status: number, en: string, bg: string]> = {
  invalidRequest: [400, 'The request is not valid.', 'Заявката е невалидна.'],
  notFound: [404, 'There is nothing at this address.', 'На този адрес няма нищо.'],
  unknownCity: [404, 'This server does not have that city.', 'Този сървър няма такъв град.'],
  unknownStop: [404, 'That stop is not in the timetable.', 'Тази спирка не е в разписанието.'],
  unknownLine: [404, 'That line is not in the timetable.', 'Тази линия не е в разписанието.'],
  tooLarge: [413, 'The request is too large.', 'Заявката е твърде голяма.'],
  outsideCity: [422, 'That place is outside the city.', 'Това място е извън града.'],
  noStreetNearby: [422, 'There is no street near that place.', 'Близо до това място няма улица.'],
  samePlace: [422, 'The start and the destination are the same place.', 'Началото и краят са едно и също място.'],
  noRoute: [422, 'There is no route between those places.', 'Няма маршрут между тези места.'],
  noStepFreeRoute: [422, 'Every route between those places has steps.', 'Всеки маршрут между тези места има стълби.'],
  tooFarToWalk: [422, 'That is too far to walk.', 'Твърде далеч е за ходене пеша.'],
  beforeTimetable: [422, 'The timetable starts after that date.', 'Разписанието започва след тази дата.'],
  pastTimetable: [422, 'The timetable ends before that date.', 'Разписанието свършва преди тази дата.'],
  rateLimited: [429, 'Too many requests. Try again in a minute.', 'Твърде много заявки. Опитайте след минута.'],
  overloaded: [503, 'The server is busy. Try again shortly.', 'Сървърът е зает. Опитайте след малко.'],
  internal: [500, 'The server failed.', 'Грешка в сървъра.'],
};

const MAX_DETAIL_LENGTH = 300;

/** A route's responses: this on success, and otherwise an error body. */
export const answers = <Success>(success: Success) => ({
  200: success,
  '4xx': errorBodySchema,
  '5xx': errorBodySchema,
});

const asksBulgarian = (fields: unknown): boolean =>
  typeof fields === 'object' && fields !== null && 'lang' in fields && fields.lang === 'bg';

function sendError(request: FastifyRequest, reply: FastifyReply, code: ErrorCode, detail = '') {
  const [status, en, bg] = ANSWERS[code];
  const words = asksBulgarian(request.query) || asksBulgarian(request.body) ? bg : en;
  if (code === 'overloaded') reply.header('retry-after', 1);
  return reply
    .code(status)
    .send({ code, message: `${words} ${detail.slice(0, MAX_DETAIL_LENGTH)}`.trim() });
}

export const errorHandler =
  (log: Surroundings['log']) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    if (error instanceof RequestFault) return sendError(request, reply, error.code);
    const status = error.statusCode ?? 500;
    if (status === 413) return sendError(request, reply, 'tooLarge');
    if (status < 500) return sendError(request, reply, 'invalidRequest', error.message);
    // A message can quote the request, so only the kind of error and its place in the code are kept.
    const frames = error.stack?.replace(error.message, '').match(/^ +at .*/gm) ?? [];
    log(`${request.method} ${request.routeOptions.url} failed: ${error.name}${frames.join('')}`);
    return sendError(request, reply, 'internal');
  };

/** Answers what Node's parser gave up on, such as an overlong address, in the usual shape. */
export function refuseUnreadable(error: ConnectionError, socket: Socket): void {
  if (!socket.writable) return void socket.destroy();
  const code = error.code === 'HPE_HEADER_OVERFLOW' ? 'tooLarge' : 'invalidRequest';
  const [status, message] = ANSWERS[code];
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}
