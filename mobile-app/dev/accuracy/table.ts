import type { Score } from './score';

const metres = (value: number) => `${value.toFixed(1)} m`;

const COLUMNS: Record<string, (score: Score) => string> = {
  Hypso: ({ hypsoM }) => metres(hypsoM),
  Peer: ({ peerM }) => metres(peerM),
  GPS: ({ gpsM }) => metres(gpsM),
  'Peer/Hypso': ({ peerM, hypsoM }) => (peerM / hypsoM).toFixed(2),
  'GPS/Hypso': ({ gpsM, hypsoM }) => (gpsM / hypsoM).toFixed(2),
  '± holds': ({ heldShare }) => `${(100 * heldShare).toFixed(0)}%`,
  'Median ±': ({ medianClaimM }) => metres(medianClaimM),
};

const NAME_WIDTH = 24;
const COLUMN_WIDTH = 11;

const line = (name: string, cells: string[]) =>
  name.padEnd(NAME_WIDTH) + cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join('');

export const headingLine = (title: string) => line(title, Object.keys(COLUMNS));

export function scoreLine(name: string, score: Score | null): string {
  if (!score) return line(name, ['  Not scored: too few pressures or good GPS heights.']);

  const cells = Object.values(COLUMNS).map((cellOf) => cellOf(score));
  return line(name, cells);
}
