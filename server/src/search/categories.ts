import type { Language } from '@transit/core/model';

interface Category {
  /** OpenStreetMap values, whatever their key. A trailing "=" takes every value of a key. */
  tags: string[];
  /** Shown beside a place's name, and searched for. */
  word: Record<Language, string>;
  /** From 0 to 1: how often a trip ends at such a place. */
  importance: number;
}

const category = (importance: number, bg: string, en: string, tags: string): Category => ({
  tags: tags.split(' '),
  word: { bg, en },
  importance,
});

export const CATEGORIES = [
  category(0.9, 'летище', 'airport', 'aerodrome terminal'),
  category(0.75, 'университет', 'university', 'university college'),
  category(0.7, 'болница', 'hospital', 'hospital'),
  category(0.7, 'мол', 'mall', 'mall'),
  category(0.55, 'станция', 'station', 'station halt bus_station ferry_terminal'),
  category(0.6, 'театър', 'theatre', 'theatre'),
  category(0.6, 'стадион', 'stadium', 'stadium'),
  category(0.55, 'парк', 'park', 'park garden zoo'),
  category(0.55, 'музей', 'museum', 'museum gallery'),
  category(0.55, 'пазар', 'market', 'marketplace'),
  category(0.5, 'площад', 'square', 'square'),
  category(0.5, 'културен център', 'cultural centre', 'arts_centre community_centre'),
  category(0.5, 'забележителност', 'landmark', 'attraction monument castle'),
  category(0.5, 'кино', 'cinema', 'cinema'),
  category(0.5, 'администрация', 'public office', 'townhall courthouse government embassy'),
  category(0.45, 'поликлиника', 'clinic', 'clinic'),
  category(0.45, 'училище', 'school', 'school'),
  category(0.45, 'библиотека', 'library', 'library'),
  category(0.45, 'храм', 'place of worship', 'place_of_worship'),
  category(0.4, 'гробище', 'cemetery', 'cemetery grave_yard'),
  category(0.4, 'полиция', 'police', 'police'),
  category(0.4, 'спортен център', 'sports centre', 'sports_centre swimming_pool fitness_centre'),
  category(0.35, 'поща', 'post office', 'post_office'),
  category(0.35, 'хотел', 'hotel', 'hotel hostel motel guest_house'),
  category(0.35, 'супермаркет', 'supermarket', 'supermarket'),
  category(0.3, 'детска градина', 'kindergarten', 'kindergarten'),
  category(0.25, 'аптека', 'pharmacy', 'pharmacy'),
  category(0.25, 'лекар', 'doctor', 'doctors'),
  category(0.25, 'зъболекар', 'dentist', 'dentist'),
  category(0.25, 'банка', 'bank', 'bank'),
  category(0.2, 'ресторант', 'restaurant', 'restaurant fast_food'),
  category(0.2, 'кафене', 'café', 'cafe'),
  category(0.2, 'бар', 'bar', 'bar pub nightclub'),
  category(0.15, 'бензиностанция', 'petrol station', 'fuel'),
  category(0.15, 'паркинг', 'car park', 'parking'),
  category(0.15, 'магазин', 'shop', 'shop='),
];

export const UNCATEGORISED_IMPORTANCE = 0.25;

const INDEX_OF_TAG = new Map(
  CATEGORIES.flatMap(({ tags }, index) => tags.map((tag) => [tag, index] as const)),
);

/** Takes a tag such as "amenity=hospital". */
export function categoryIndexOf(tag: string): number | undefined {
  const [key, value] = tag.split('=');
  return INDEX_OF_TAG.get(value) ?? INDEX_OF_TAG.get(`${key}=`);
}
