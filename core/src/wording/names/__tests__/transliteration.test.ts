import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nameIn } from '../index.ts';

describe('a name in English', () => {
  it.each([
    ['Поща', 'Poshta'],
    ['ПОЩА', 'POSHTA'],
    ['София', 'Sofia'],
    ['СОФИЯ', 'SOFIA'],
    ['Софийски университет', 'Sofiyski universitet'],
    ['Илиянци', 'Iliyantsi'],
    ['бул. България', 'bul. Bulgaria'],
    ['Българска армия', 'Balgarska armia'],
    ['Щастие', 'Shtastie'],
    ['ж.к. Люлин 8', 'zh.k. Lyulin 8'],
    ['ЖП гара', 'ZHP gara'],
    ['Ч. Мутафов', 'Ch. Mutafov'],
    ['Кръстьо Раковски', 'Krastyo Rakovski'],
    ['44Б', '44B'],
    ['Ђердап', 'Djerdap'],
  ])('gives %s as %s', (name, latin) => {
    expect(nameIn(name, 'en')).toBe(latin);
    expect(nameIn(name, 'bg')).toBe(name);
  });

  it('leaves other scripts as they are', () => {
    for (const name of ['Töölön tori', 'Σύνταγμα', '東京駅', 'ميدان التحرير', 'Café 🚋']) {
      expect(nameIn(name, 'en')).toBe(name);
    }
  });

  it('has no Bulgarian letter left, and does not change a second time', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[А-ЪЬЮЯа-ъьюяa-z\d .-]*$/), (name) => {
        const latin = nameIn(name, 'en');
        expect(latin).not.toMatch(/[А-я]/);
        expect(nameIn(latin, 'en')).toBe(latin);
      }),
      { seed: 1 },
    );
  });
});
