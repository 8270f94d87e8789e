import { repairedBulgarian, spokenName } from '@transit/core/wording';

/** Equal for spellings of one name: "ПЛ.МАКЕДОНИЯ" and "Площад Македония". */
export function nameKeys(): (name: string) => string {
  const known = new Map<string, string>();
  return (name) => {
    let key = known.get(name);
    if (key === undefined) {
      const inFull = spokenName(repairedBulgarian(name).toLowerCase(), 'bg');
      key = inFull.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '') || name;
      known.set(name, key);
    }
    return key;
  };
}
