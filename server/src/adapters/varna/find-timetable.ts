import { z } from 'zod';
import { InputFault } from '../../faults.ts';
import type { CityAdapter } from '../adapter.ts';

const CATALOGUE = 'https://sipbg.gov.bg/bgnap/portal/api/catalog';
const DATASET_ID = 'e799523a-07ff-4c0c-9c64-7114c8a54598';
const FORMAT = 'gtfs-static';

const idSchema = z.union([z.string().min(1), z.number()]).transform(encodeURIComponent);
const subsetsSchema = z.array(z.object({ id: idSchema, format: z.unknown().optional() }));
const filesSchema = z.array(z.object({ id: idSchema, is_latest: z.unknown().optional() }));

/** The file gets a new id every night, so the national access point is asked for today's. */
export const findVarnaTimetable: CityAdapter['findTimetable'] = async (getJson) => {
  async function findIn<Item>(
    url: string,
    schema: z.ZodType<Item[]>,
    wanted: (item: Item) => unknown,
  ) {
    const list = schema.safeParse(await getJson(url));
    if (!list.success) throw new InputFault(`${url}: the answer is not the list that was expected`);
    const item = list.data.find(wanted);
    if (!item) throw new InputFault(`${url}: no current timetable is listed; try again later`);
    return item;
  }

  const subset = await findIn(
    `${CATALOGUE}/datasets/${DATASET_ID}/subsets?locale=en`,
    subsetsSchema,
    ({ format }) => format === FORMAT,
  );
  const file = await findIn(
    `${CATALOGUE}/subsets/${subset.id}/files?format=${FORMAT}`,
    filesSchema,
    ({ is_latest }) => is_latest,
  );
  return `${CATALOGUE}/files/${file.id}/download`;
};
