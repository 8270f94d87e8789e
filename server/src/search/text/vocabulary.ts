import { termsOf } from './words.ts';

const groups = (lines: string) =>
  lines
    .trim()
    .split(/\s*[\n,]\s*/)
    .map(termsOf);

/** Words for a kind of thing, which riders say or leave out at will. */
const KIND_GROUPS = groups(`
  улица ул street str, булевард бул boulevard blvd bd, площад пл square sq, блок бл block
  жк квартал кв комплекс кс district, вз, село с village, град гр, местност
  спирка спирката stop, метро метростанция мс metro, номер no number
`);

const FILLERS = termsOf('на и до за по при в във от към the of and to at in near основно средно');

/** Words that stand for each other, among them the English that a visitor would try. */
const OTHER_GROUPS = groups(`
  свети света св saint st, доктор др doctor, княз княгиня кн, център цр centre center
  училище уще оу соу су school, поликлиника дкц clinic, болница мбал умбал умбалсм мбалсм hospital
  летище аерогара airport, гара station, автогара автостанция, университет university
  централна централен централни central, мост bridge, пазар market, театър theatre theater
  музей museum, стадион stadium, църква храм church, дворец palace, градина garden, мол mall
  национален национална national, библиотека library, поща post, зоопарк zoo, ресторант рт
  южен south, северен north, западен west, източен east, култура културата culture
`);

const OPTIONAL_TERMS = new Set([...KIND_GROUPS.flat(), ...FILLERS]);
const GROUP_OF_TERM = new Map(
  [...KIND_GROUPS, ...OTHER_GROUPS].flatMap((group) => group.map((term) => [term, group] as const)),
);

/** A query need not match these, and a name is fully matched without them. */
export const isOptionalTerm = (term: string): boolean => OPTIONAL_TERMS.has(term);

export const synonymsOf = (term: string): readonly string[] => GROUP_OF_TERM.get(term) ?? [];

export const isBlockTerm = (term: string): boolean => synonymsOf(term).includes('блок');

/** What follows these in an address is inside the building. */
export const INDOOR_TERMS = new Set(termsOf('вх вход ет етаж ап апартамент entrance floor apt'));
