/** Words the results of the editors' tools, as lines for a terminal. */
import type { Coverage, FoundPlace } from './editing/queries';
import type { Outcome } from './editing/removal';
import type { Remark, Report } from './report';

const LINE_WIDTH = 100;
const BY_ROW = new Intl.Collator('en', { numeric: true });

const OUTCOMES: Record<Outcome['result'], string> = {
  removed: 'removed. Later imports will not bring it back, but `revert` will.',
  'already removed': 'already removed.',
  restored: 'published again.',
  'restored with corrections': 'published again, with its corrections. Revert again to drop those.',
  reverted: 'corrections dropped. It follows its sources again.',
  'not edited': 'nothing to revert.',
};

export function reportLines(report: Report, dryRun: boolean): string[] {
  const { added, changed, unchanged, skipped, missing } = report;
  const words = [...report.unmappedWords]
    .sort(([a, countA], [b, countB]) => countB - countA || a.localeCompare(b))
    .map(([word, count]) => `${word} (${count})`);
  const tallies: [string, number][] = [
    ['Records matched to a place that another record describes', report.matched],
    ['Other places whose nearby list changed', report.neighborsUpdated],
    ['Links left out because they are not https', report.linksLeftOut],
  ];
  return [
    ...section(
      'Skipped',
      skipped.toSorted((a, b) => BY_ROW.compare(a.where, b.where)).map(remarkLine),
    ),
    ...section(
      'Missing from these files, and still published',
      missing.map(({ id, name }) => `${id}  ${name}`),
    ),
    ...section(
      'Amenity words that map to no activity, with how many places use each',
      flowed(words),
    ),
    ...section('Notes', [
      ...report.notes,
      ...tallies.filter(([, count]) => count > 0).map(([what, count]) => `${what}: ${count}.`),
    ]),
    `${added} added, ${changed} changed, ${unchanged} unchanged, ${skipped.length} skipped.`,
    ...(dryRun ? ['This was a dry run: nothing was saved.'] : []),
  ];
}

export function foundLines(places: FoundPlace[]): string[] {
  return aligned(
    places.map(({ id, name, landType, state, lat, lng, sources, correctedFields, removed }) => [
      id,
      name,
      landType,
      state,
      `${lat.toFixed(3)},${lng.toFixed(3)}`,
      [
        `from ${sources.join(', ')}`,
        ...(correctedFields.length > 0 ? [`corrected: ${correctedFields.join(', ')}`] : []),
        ...(removed ? ['removed'] : []),
      ].join('; '),
    ]),
  );
}

export function outcomeLines(outcomes: Outcome[]): string[] {
  return outcomes.map(({ id, result }) => `${id}: ${OUTCOMES[result]}`);
}

export function coverageLines(coverage: Coverage): string[] {
  const { published, withoutActivities, corrected, removed } = coverage;
  const grid = (counts: Map<string, number>): string[] => {
    const width = String(Math.max(...counts.values())).length;
    const cells = aligned([...counts].map(([key, count]) => [key, String(count).padStart(width)]));
    return flowed(cells, '     ');
  };
  return [
    ...section('By land type', grid(coverage.byLandType)),
    ...section('By state', grid(coverage.byState)),
    ...section('By activity', grid(coverage.byActivity)),
    `Places: ${published} published, ${withoutActivities} with no activities, ${corrected} corrected, ${removed} removed.`,
  ];
}

function remarkLine({ where, id, name, reason }: Remark): string {
  const subject = name && id ? `${name} (${id})` : name;
  return [where, subject, reason].filter(Boolean).join(': ');
}

function section(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [`${heading}:`, ...lines.map(line => `  ${line}`), ''] : [];
}

/** As many items on each line as fit. */
function flowed(items: string[], gap = '; '): string[] {
  const lines: string[] = [];
  for (const item of items) {
    const last = lines.at(-1);
    const fits = last !== undefined && last.length + gap.length + item.length < LINE_WIDTH;
    lines.push(fits ? `${lines.pop()}${gap}${item}` : item);
  }
  return lines;
}

function aligned(rows: string[][]): string[] {
  const widths = (rows[0] ?? []).map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
  );
  return rows.map(row =>
    row
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}
