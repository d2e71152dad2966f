import { basename, resolve } from 'node:path';
import { createRandom } from './random';
import { readRecording } from './recording';
import type { Row } from './row';
import { type Score, scoreOf, totalOf } from './score';
import { simulate } from './simulate';
import { headingLine, scoreLine } from './table';
import { TRIPS } from './trips';
import { inGlances, leftOpen, type Use } from './uses';

const RUNS_PER_TRIP = 3;

/** One line of a table: a recording, or the runs of a simulated trip. */
interface Subject {
  name: string;
  runs: Row[][];
}

const simulatedTrips = (): Subject[] =>
  Object.entries(TRIPS).map(([name, trip]) => {
    const random = createRandom(name);
    return { name, runs: Array.from({ length: RUNS_PER_TRIP }, () => simulate(trip, random)) };
  });

function recordedTrip(file: string): Subject {
  // npm runs a script from the project's root, and keeps the user's folder in INIT_CWD.
  const path = resolve(String(process.env.INIT_CWD ?? ''), file);
  return { name: basename(file), runs: [readRecording(path)] };
}

async function printTable(title: string, use: Use, subjects: Subject[]) {
  console.log(`\n${headingLine(title)}`);

  const scores: Score[] = [];
  for (const { name, runs } of subjects) {
    const score = await scoreOf(runs.flatMap(use));
    console.log(scoreLine(name, score));
    if (score) scores.push(score);
  }
  if (scores.length > 1) console.log(scoreLine('All', totalOf(scores)));
}

async function main(files: string[]) {
  const subjects = files.length > 0 ? files.map(recordedTrip) : simulatedTrips();

  console.log('RMS error of Hypso, of a model of Trail Sense (the peer), and of plain GPS.');
  console.log('A ratio over 1 favours Hypso. The errors under "All" are geometric means.');
  await printTable('Left open', leftOpen, subjects);
  await printTable('In glances', inGlances, subjects);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
