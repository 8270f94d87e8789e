import { describe, expect, it } from 'vitest';
import { nameIn, spokenName } from '../index.ts';

const CASES = [
  ['бул. Акад. Ив. Вазов', 'булевард Академик Иван Вазов', 'bulevard Akademik Ivan Vazov'],
  [
    'ул. Проф. Д-р Хр. Орлов',
    'улица Професор Доктор Христо Орлов',
    'ulitsa Profesor Doktor Hristo Orlov',
  ],
  ['бл. 7 ж.к. Липа 2', 'блок 7 жилищен комплекс Липа 2', 'blok 7 zhilishten kompleks Lipa 2'],
  ['пл. Св. Марина', 'площад Света Марина', 'ploshtad Sveta Marina'],
  ['Св. Никола', 'Свети Никола', 'Sveti Nikola'],
  ['Св. Възнесение', 'Свето Възнесение', 'Sveto Vaznesenie'],
  ['Св. вмчк. Варвара', 'Света Великомъченица Варвара', 'Sveta Velikomachenitsa Varvara'],
  ['Кн. Клементина', 'Княгиня Клементина', 'Knyaginya Klementina'],
  ['Кн. Дондуков', 'Княз Дондуков', 'Knyaz Dondukov'],
  ['129-то ОУ', 'сто двадесет и девето основно училище', '129th osnovno uchilishte'],
  ['22 СУ', 'двадесет и второ средно училище', '22nd sredno uchilishte'],
  ['101-ва улица', 'сто и първа улица', '101st ulitsa'],
  ['100-то училище', 'стотно училище', '100th uchilishte'],
  ['11-ти километър', 'единадесети километър', '11th kilometar'],
  ['Цар Иван Асен II', 'Цар Иван Асен втори', 'Tsar Ivan Asen vtori'],
  ['Търговски ц-р', 'Търговски център', 'Targovski tsentar'],
  ['Моста на р. Ерма', 'Моста на река Ерма', 'Mosta na reka Erma'],
  ['УМБАЛ Здраве', 'университетска болница Здраве', 'universitetska bolnitsa Zdrave'],
  ['НДК', 'ен де ка', 'NDK'],
  ['ВМА', 'ве ем а', 'VMA'],
  ['ТЕЦ Север', 'ТЕЦ Север', 'TETS Sever'],
];

describe('a spoken name', () => {
  it.each(CASES)('says %s in full', (name, bulgarian, english) => {
    expect(spokenName(name, 'bg')).toBe(bulgarian);
    expect(spokenName(name, 'en')).toBe(english);
    expect(spokenName(nameIn(name, 'en'), 'en')).toBe(english);
  });

  it.each([
    ['an initial', 'С. Румянцев'],
    ['a first name that could be several', 'Ст. Караджа'],
    ['the Ал. of Алеко', 'Ал. Константинов'],
    ['a word that only looks like a title', 'Проф. гимназия'],
    ['metres', 'След 50 м. Пазара'],
  ])('does not guess at %s', (_, name) => {
    expect(spokenName(name, 'bg')).toBe(name);
  });

  it('leaves names from other languages alone', () => {
    for (const name of [
      'Pl. de España',
      'Albert II',
      'Dr. Esquerdo',
      "pl. d'Armes",
      '東京駅',
      '',
    ]) {
      expect(spokenName(name, 'en')).toBe(name);
      expect(spokenName(name, 'bg')).toBe(name);
    }
  });

  it('copes with the uneven spelling of a map', () => {
    expect(spokenName('ЖК Липа-3', 'bg')).toBe('жилищен комплекс Липа 3');
    expect(spokenName('Храм "Св.Петка"', 'bg')).toBe('Храм Света Петка');
    expect(spokenName('ДГ №5', 'bg')).toBe('детска градина номер 5');
  });
});
