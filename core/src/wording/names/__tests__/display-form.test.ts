import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nameTidier } from '../index.ts';

const tidy = nameTidier([], 'bg');

describe('a Bulgarian name in capitals', () => {
  it.each([
    'Орлов мост',
    'Васил Левски',
    'НДК',
    'ж.к. Люлин 8',
    '129-то ОУ',
    'бул. Цар Калоян II',
    'ул. Д-р Г. С. Петров',
    'ул. С. Румянцев',
    'Разклона за с. Липница',
    'Дом на книгата',
    'Институт по океанология',
    'Хотел Чайка',
    'Зелена поляна',
    'ул. 2-ри юни',
    'ж.к. Изгрев В',
    'бл. 12А',
    'село Равно поле',
    'към Центъра',
    'МБАЛ Св. Марина',
    'Търговски к-с Дунав',
  ])('comes back as %s', (name) => {
    expect(tidy(name.toUpperCase())).toBe(name);
  });

  it("follows the map where the rules can't know", () => {
    const local = nameTidier(['Горско Пиле', 'Сграда на КАТ'], 'bg');
    expect([tidy('УЛ. ГОРСКО ПИЛЕ'), local('УЛ. ГОРСКО ПИЛЕ')]).toEqual([
      'ул. Горско пиле',
      'ул. Горско Пиле',
    ]);
    expect(local('КАТ ДУНАВ')).toBe('КАТ Дунав');
  });

  it.each([
    ['ПЛ.ЗЕЛЕН   МОСТ ', 'пл. Зелен мост'],
    ['ЖК ЛИПА-3', 'ж.к. Липа 3'],
    ['Ж. К.ЛИПА', 'ж.к. Липа'],
    ['Ж.к.Липа 3', 'ж.к. Липа 3'],
    ['БЛ.7,Ж.К ЛИПА', 'бл. 7, ж.к. Липа'],
    ['УЛ ГЕН ПЕТРОВ', 'ул. Ген. Петров'],
    ['ОУ. СВ. ПЕТКА', 'ОУ Св. Петка'],
    ['17 - ТО ОУ', '17-то ОУ'],
    ['OПEPATA', 'Операта'],
    ['ЦАР ИВАН ІІІ', 'Цар Иван III'],
    ['СВ. Никола', 'Св. Никола'],
    ['Младежки ДОМ', 'Младежки дом'],
  ])('evens out %s', (raw, name) => {
    expect(tidy(raw)).toBe(name);
  });
});

describe('other names', () => {
  it('keep the capitals that the feed chose', () => {
    for (const name of [
      'Морска Градина',
      'Болница ИСУЛ',
      'Ascensor RENFE',
      'McDonald’s',
      '東京駅',
    ]) {
      expect(tidy(name)).toBe(name);
    }
  });

  it.each([
    ['es', 'Puerta de la Reina'],
    ['es', 'La Ermita'],
    ['es', 'Alfonso XIII'],
    ['es', 'Aeropuerto T1-T2'],
    ['es', 'Sol'],
    ['fr', "Quai d'Orléans"],
    ['fr-MC', 'Pont Albert 1er'],
    ['fr', 'Gare SNCF St-Roch'],
    ['de', 'Platz der Einheit'],
    ['en', "King's Cross"],
    ['tr', 'İzmir Çarşı'],
    ['el', 'Άγιος Νικόλαος'],
    ['ru', 'Красная Площадь'],
    ['not a language', 'Old Town'],
  ])('take plain title case in %s: %s', (language, name) => {
    const capitals = name.toLocaleUpperCase(language === 'tr' ? 'tr' : 'en');
    expect(nameTidier([], language)(capitals)).toBe(name);
  });

  it('never lose a letter or a digit', () => {
    const kept = (name: string) => name.toLowerCase().replace(/[^а-я\d]/g, '');
    fc.assert(
      fc.property(fc.stringMatching(/^[А-Яжкул\d .,()"/-]{0,40}$/), (raw) => {
        expect(kept(tidy(raw))).toBe(kept(raw));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
