import type { CityAdapter } from './adapter.ts';
import { sofia } from './sofia/index.ts';
import { varna } from './varna/index.ts';

const ADAPTERS = [sofia, varna];

export const findAdapter = (id: string): CityAdapter | undefined =>
  ADAPTERS.find((adapter) => adapter.id === id);
