import { inGlances, leftOpen } from '../uses';
import { rowsOf } from './rows';

const firstScoredT = (trace) => trace.find(({ trueM }) => trueM !== undefined).t;

test('an app left open is scored after five minutes', () => {
  const [trace] = leftOpen(rowsOf(600));

  expect(firstScoredT(trace)).toBe(300);
});

test('a glance is scored after five seconds', () => {
  const [trace] = inGlances(rowsOf(600));

  expect(firstScoredT(trace)).toBe(5);
});

test('between glances the app senses nothing', () => {
  const [trace] = inGlances(rowsOf(900));

  expect(trace.slice(18, 22).map(({ t }) => t)).toEqual([18, 19, 600, 601]);
});

test('the error of a waking receiver fades during the glance', () => {
  const [trace] = inGlances(rowsOf(20));
  const errorsM = trace.map(({ gpsAltM }) => Math.abs(gpsAltM - 1000));

  expect(errorsM.at(-1)).toBeLessThan(errorsM[0] / 5);
});
