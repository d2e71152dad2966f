import { capture, sharePicture } from '@/features/check-in/services/capture-service';
import { installOn, PLATFORMS } from './native-app';

const VIEW = {};
const PICTURE = { width: 1080, height: 1350 };

test.each([
  ['an iPhone of 3 pixels a point', 'ios', { pixelRatio: 3 }],
  ['an iPhone of 2 pixels a point', 'ios', { pixelRatio: 2 }],
  ['Android 10, which needs a permission', 'android', { apiLevel: 29 }],
  ['Android 11, which needs none', 'android', { apiLevel: 30, answers: { addPhotos: 'refuse' } }],
])('Capture saves a picture of the same size on %s', async (_phone, os, settings) => {
  const app = await installOn(os, settings);

  await app.dispatch(capture(VIEW));

  expect(app.phone.photos).toEqual([PICTURE]);
});

test('Capture reports a refusal, and saves nothing', async () => {
  const app = await installOn('ios', { answers: { addPhotos: 'refuse' } });

  const { outcome } = await app.dispatch(capture(VIEW));

  expect(outcome).toBe('refused');
  expect(app.phone.photos).toEqual([]);
});

test.each(PLATFORMS)('the captured picture can be shared on %s', async (os) => {
  const app = await installOn(os);
  const { pictureUri } = await app.dispatch(capture(VIEW));

  await app.dispatch(sharePicture(pictureUri));

  expect(app.phone.shared).toEqual([PICTURE]);
});
