import type { TimetableData } from '../../timetable/data.ts';
import type { FeedArchive } from './archive.ts';
import { compareText } from './columns.ts';
import { readTable } from './table.ts';

interface FeedAgencies extends Pick<TimetableData, 'timeZone' | 'agencies'> {
  /** A two-letter code, or empty where the feed gives none. */
  language: string;
  /** The agency of a route that names none. */
  defaultId: string;
}

function knownTimeZone(name: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

export async function readAgencies(archive: FeedArchive): Promise<FeedAgencies> {
  const rows: { id: string; name: string; url: string; language: string }[] = [];
  let timeZone = '';
  await readTable(
    archive,
    {
      file: 'agency.txt',
      required: ['agency_timezone'],
      optional: ['agency_id', 'agency_name', 'agency_url', 'agency_lang'],
    },
    (row, at) => {
      const zone = knownTimeZone(row.id(at.agency_timezone));
      if (!zone) throw row.cellFault(at.agency_timezone, 'is not a time zone');
      if (timeZone && zone !== timeZone) {
        throw row.cellFault(at.agency_timezone, `differs from another agency's ${timeZone}`);
      }
      timeZone = zone;
      const url = row.text(at.agency_url);
      rows.push({
        id: row.text(at.agency_id),
        name: row.name(at.agency_name),
        // It becomes a link in the app.
        url: /^https?:\/\//i.test(url) ? url : '',
        language: row.text(at.agency_lang).slice(0, 2).toLowerCase(),
      });
    },
  );
  rows.sort((a, b) => compareText(a.id, b.id));
  return {
    timeZone,
    agencies: rows.map(({ name, url }) => ({ name, url })),
    language: rows.find(({ language }) => language)?.language ?? '',
    defaultId: rows[0].id,
  };
}
