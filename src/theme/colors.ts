/** The dark woodland palette. */
export const colors = {
  canvas: '#141A15',
  card: '#1F2821',
  raised: '#2A352C',
  line: '#38453A',
  strongLine: '#6B7A6C',
  ink: '#F1EBDD',
  softInk: '#B9B8A5',
  action: '#E3B56B',
  onAction: '#211806',
  chosen: '#35573C',
  leaf: '#A3CF9A',
  waiting: '#F0B55A',
  waitingGround: '#312F1E',
  failed: '#F59A86',
  veil: '#141A15E6',
  scrim: '#050805B8',
} as const;

/** A faint wash of a six-digit color, as a ground for text or an icon in that color. */
export function wash(color: string): string {
  return `${color}22`;
}
