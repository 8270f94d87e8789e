import { wordSet } from './letters.ts';

/** Prepositions and conjunctions. */
export const LINKING_WORDS = wordSet(
  'и на за по от до към при в във с със под над зад пред през край срещу след преди между без отвъд около',
);

/** Nouns for a kind of place. They are small inside a name, and a name of its own follows them. */
const PLACE_NOUNS = wordSet(`
  улица булевард площад алея квартал комплекс село град махала местност община район зона блок
  гара автогара автостанция метростанция станция подстанция спирка депо гараж автобаза летище
  терминал пристанище лифт паркинг надлез подлез мост прелез тунел възел разклон обръщач начало център
  хотел мотел ресторант хижа заслон къмпинг вила резиденция санаториум магазин супермаркет
  хипермаркет пазар мол борса бензиностанция завод фабрика комбинат база склад рудник кариера
  ферма стопанство предприятие фирма училище гимназия техникум колеж университет академия институт
  читалище библиотека музей галерия театър опера кино киноцентър зала дом дворец стадион басейн
  плаж парк градина гробище гробища църква храм параклис манастир паметник болница поликлиника
  диспансер клиника кметство посолство поща клон язовир езеро връх
`);

/** Common nouns of the landscape, which end names such as "Красна поляна". */
export const LANDSCAPE_NOUNS = wordSet(`
  река море планина гора поле поляна ливада ливади долина дол могила могили рид бряг брод извор
  извори вода вир водопад камък скала скали проход път шосе чешма кладенец баня бани чука нива
`);

/** A person's name follows them. */
export const TITLES = wordSet(`
  цар царица княз княгиня хан крал кралица граф папа патриарх екзарх митрополит епископ отец поп
  свети света свето хаджи баба дядо бай братя майстор маестро генерал полковник майор капитан
  поручик адмирал професор академик доктор инженер архитект
`);

export const RULERS = wordSet('цар царица княз кн княгиня хан крал кралица папа патриарх');

export const MONTHS = wordSet(
  'януари февруари март април май юни юли август септември октомври ноември декември',
);

/** Notes that operators add to a stop's name. */
export const STOP_NOTES = wordSet('временна временно ухо желание пристигащи заминаващи');

/** Men's names that end like women's. */
export const MENS_NAMES_IN_A = wordSet(
  'никола илия мина сава лука тома козма кузма йеремия захария йона никита',
);

/** Acronyms that could pass for words: company forms, schools, power stations and the like. */
const WORDLIKE_ACRONYMS = wordSet('еад соу тец вец аец бан цум тир');

// The consonants that can open a Bulgarian word, and those that can close one.
const OPENING =
  /^(?:[вс]?[бвгджзклмнпрстфхцчшщ]?[вдлмнр]?|[всзшф]?[сз]?[бгдкптфхцч][влр]?|[вс][жшщ]|[кп][сш]|пч|пт|дж|дз|тк)[аеиоуъюяйь]/;
const CLOSING =
  /[аеиоуъюяй](?:[лмнр]?[бвгджзклмнпрстфхцчшщ]|[лмнр]?(?:[сзкпфх][тдк]|[кпт]с|дж|[нр]г)|[лнр][гдкт][смт])?$/;

const isPronounceable = (small: string) => OPENING.test(small) && CLOSING.test(small);

/** Of an acronym: whether it is said letter by letter, like НДК, and not as a word, like ЦУМ. */
export const isSpeltOut = (small: string): boolean =>
  /^(?:[^юя].|[^аеиоуъюя][^аеиоуъюярлв][аиу]|е?оод)$/.test(small) || !isPronounceable(small);

/** Judged by its sounds alone: no Bulgarian word could be spelt so. */
export const looksLikeAcronym = (small: string): boolean =>
  WORDLIKE_ACRONYMS.has(small) ||
  /^[ун]?[мс]бал|^[^аеиоуъюя]+$/.test(small) ||
  (small.length <= 5 && isSpeltOut(small));

export const looksLikeSurname = (small: string): boolean =>
  /..(?:[ое]ва?|[сцчшж]ки|ич)$/.test(small);

/** Relative adjectives, and the short ones that place names are made of. */
export const looksLikeAdjective = (small: string): boolean =>
  /..(?:[сцчшж]к[аои]|[^аеиоуъюя]н[аои]|[ие]н|[ое]в[аои])(?:т[аое]|ят?)?$/.test(small) ||
  /^(?:нов|стар|б[яе]л|зелен|червен|син|гол[яе]м|малк|висок|сух|топл|студен|добр|млад|крив|тих|първ|втор|трет)(?:[аоия](?:т[аое]|ят?)?)?$/.test(
    small,
  );

/** With the definite article, as in "Дом на културата". */
export const looksDefinite = (small: string): boolean =>
  /..(?:ата|ята|ото|ето|ите|ът)$/.test(small);

/** Also with its article: "моста", "гарата", "центъра". */
export const isPlaceNoun = (small: string): boolean =>
  PLACE_NOUNS.has(small) || PLACE_NOUNS.has(small.replace(/(?:т[аое]|ът|а)$/, ''));
