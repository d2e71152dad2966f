import { scoreOf, totalOf } from '../score';
import { rowsOf } from './rows';

test('the ± holds while the sensors tell the truth', async () => {
  expect(await scoreOf([rowsOf(30)])).toMatchObject({ hypsoM: expect.closeTo(0), heldShare: 1 });
});

test('an error that no sensor shows counts against every altimeter, and against the ±', async () => {
  expect(await scoreOf([rowsOf(30, () => ({ trueM: 1500 }))])).toMatchObject({
    hypsoM: expect.closeTo(500),
    peerM: expect.closeTo(500),
    gpsM: expect.closeTo(500),
    heldShare: 0,
  });
});

test('a trace with no truth has no score', async () => {
  expect(await scoreOf([rowsOf(30, () => ({ trueM: undefined }))])).toBeNull();
});

test('a trip with large errors does not outweigh one with small errors', () => {
  const total = totalOf([
    { hypsoM: 50, peerM: 100 },
    { hypsoM: 2, peerM: 1 },
  ]);

  expect(total.hypsoM).toBeCloseTo(total.peerM);
});
