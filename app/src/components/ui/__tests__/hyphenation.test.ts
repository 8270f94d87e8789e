import fc from 'fast-check';
import { splitAtHyphens } from '../hyphenation';

const hyphenated = (text: string) => splitAtHyphens(text, () => true).join('·');

it.each([
  'Стран·но·при·ем·ни·цата',
  'ме·тро·стан·ция',
  'Ца·ри·град·ско',
  'пре·кач·ва·ния',
  'спир·ки',
  'ра·йон',
  'шо·фьор',
  'джу·дже',
  'ЗА·НА·ЯТ·ЧИЙ·СКА',
  'Tsa·ri·grad·sko',
  'Time·table',
  'Open·Street·Map',
  'an·nounce·ments',
  'No·ti·fi·ca·tions',
])('breaks %s between syllables', (expected) => {
  expect(hyphenated(expected.replaceAll('·', ''))).toBe(expected);
});

it('leaves whole every word that fits a line, and times and numbers always', () => {
  expect(splitAtHyphens('Интер Цариградско шосе', (word) => word.length > 8)).toEqual([
    'Интер Ца',
    'ри',
    'град',
    'ско шосе',
  ]);
  expect(hyphenated('08:45 10ТМ')).toBe('08:45 10ТМ');
});

it('loses no letter of any text', () => {
  const letters = fc.constantFrom(...'аеоиъджьйстрн -İ\n😀shtiony');
  fc.assert(
    fc.property(fc.string({ unit: letters, maxLength: 40 }), (text) => {
      expect(splitAtHyphens(text, () => true).join('')).toBe(text);
    }),
    { seed: 3 },
  );
});
