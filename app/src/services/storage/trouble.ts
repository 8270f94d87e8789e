import { create } from 'zustand';

interface StorageTrouble {
  /** Stored state could not be opened at this launch. It has been kept, untouched. */
  hasUnreadable: boolean;
  /** By storage key: how to try again a write that failed. */
  retries: Record<string, () => Promise<boolean>>;
}

export const useStorageTrouble = create<StorageTrouble>(() => ({
  hasUnreadable: false,
  retries: {},
}));

export function noteWrite(key: string, retry: (() => Promise<boolean>) | null): void {
  const { [key]: earlier, ...others } = useStorageTrouble.getState().retries;
  if (retry) useStorageTrouble.setState({ retries: { ...others, [key]: retry } });
  else if (earlier) useStorageTrouble.setState({ retries: others });
}
