/** One row of an evidence table. */
export interface Finding {
  check: string;
  target: string;
  measured: string;
  /** Absent when this run cannot judge. */
  isMet?: boolean;
}

const verdict = ({ isMet }: Finding) => (isMet === undefined ? '' : isMet ? 'yes' : 'NO');

/** Prints a Markdown table, and fails the command if a target is missed. */
export function printFindings(findings: Finding[]): void {
  const rows = [
    ['Check', 'Target', 'Measured', 'Met'],
    ['---', '---', '---', '---'],
    ...findings.map((row) => [row.check, row.target, row.measured, verdict(row)]),
  ];
  for (const row of rows) console.log(`| ${row.join(' | ')} |`);
  if (findings.some(({ isMet }) => isMet === false)) process.exitCode = 1;
}
