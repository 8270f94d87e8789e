/** Tells what long work is doing and, where known, how much of that stage is done, from 0 to 1. */
export type ReportProgress = (stage: string, fraction?: number) => void;
