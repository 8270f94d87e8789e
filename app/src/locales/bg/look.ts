import type * as en from '../en/look';

export const look: typeof en.look = {
  preview: 'Пример',
  previewHeading: 'към Центъра',
  previewLead: 'Слезте след',
  previewStops: '2 спирки',
  theme: 'Тема',
  themeHint: 'Сменя цветовете на цялото приложение',
  themes: { light: 'Светла', dark: 'Тъмна', highContrast: 'Висок контраст', system: 'Системна' },
  systemDetail: 'Като на телефона',
  textSize: 'Размер на текста',
  smaller: 'По-малък текст',
  smallerHint: 'Намалява целия текст с една стъпка',
  larger: 'По-голям текст',
  largerHint: 'Увеличава целия текст с една стъпка',
  withSystemSize: 'Заедно с размера на текста в телефона става {{percent}}%.',
  legend: 'Какво значат формите',
  otherModes: 'Влак, ферибот и други',
  shapes: {
    square: 'Правоъгълник',
    triangle: 'Триъгълник',
    diamond: 'Ромб',
    circle: 'Кръг',
    hexagon: 'Шестоъгълник',
  },
};
