/** Each entry is a short form and its full words. Forms for a man, a woman and a thing follow "/". */
const table = (lines: string): ReadonlyMap<string, string> =>
  new Map(
    lines
      .trim()
      .split(/\s*[\n,]\s*/)
      .map((line) => [line.slice(0, line.indexOf(' ')), line.slice(line.indexOf(' ') + 1)]),
  );

/** Say what kind of place follows. They are written small, also at the start of a name. */
export const KIND_ABBREVIATIONS = table(`
  ул. улица, бул. булевард, пл. площад, бл. блок, вх. вход, кв. квартал, гр. град
  ж.к. жилищен комплекс, ж.г. жилищна група, в.з. вилна зона, к.к. курортен комплекс, с.о. селищно образувание
  с. село, м. местност, р. река, х. хижа, яз. язовир, вр. връх, сп. спирка, мах. махала
  м-т местност, к-с комплекс, к-т комбинат, р-т ресторант, х-л хотел, ц-р център, у-ще училище
  з-д завод, ф-ка фабрика, м-н магазин, б-ца болница, р-н район, ч-ще читалище
`);

export const TITLE_ABBREVIATIONS = table(`
  св. Свети/Света/Свето, кн. Княз/Княгиня, вмчк. Великомъченик/Великомъченица
  акад. Академик, проф. Професор, доц. Доцент, д-р Доктор, инж. Инженер, арх. Архитект
  ген. Генерал, полк. Полковник, подп. Подполковник, подполк. Подполковник
  м-р Майор, кап. Капитан, лейт. Лейтенант
  пор. Поручик, подпор. Подпоручик, адм. Адмирал, патр. Патриарх, митр. Митрополит
`);

/** Only those that stand for one name. "Ст." could be Стефан or Стоян, and stays short. */
export const FIRST_NAME_ABBREVIATIONS = table(`
  ив. Иван, хр. Христо, цв. Цветан, ат. Атанас, ас. Асен, кл. Климент, ал. Александър
  дим. Димитър
`);

/** Acronyms that a voice would read as a nonsense word, as people say them. */
export const SAID_ACRONYMS = table(`
  ОУ основно училище, СОУ средно общообразователно училище, НУ национално училище
  ПГ професионална гимназия, ДГ детска градина, ЦДГ целодневна детска градина
  ОДЗ обединено детско заведение, ДКЦ диагностично-консултативен център, МЦ медицински център
  МБАЛ многопрофилна болница, УМБАЛ университетска болница, УМБАЛСМ университетска спешна болница
  МБАЛСМ спешна болница, СБАЛ специализирана болница, НСБАЛ национална специализирана болница
`);

/** What the same letters mean after a school's number: "32 СУ" is not Sofia University. */
export const NUMBERED_ACRONYMS = table('СУ средно училище, НУ начално училище');

/** Kinds that are also the start of a first name, as in "ул. С. Румянцев" and "Гр. Загорски". */
export const KINDS_LIKE_INITIALS = ['с.', 'м.', 'р.', 'х.', 'гр.', 'сп.'];
