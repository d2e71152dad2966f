import { canNotify } from '@/features/alerts/services/alert-service';
import { startHike } from '@/features/hiking';
import { installOn } from './native-app';

test.each([
  ['Android', 'android', {}],
  ['iOS, even with Focus on', 'ios', { isFocusOn: true }],
])('a long stop reaches the lock screen on %s', async (_phone, os, settings) => {
  const app = await installOn(os, settings);
  await app.dispatch(startHike());
  await app.lock();

  await app.pass({ minutes: 11 });

  expect(app.phone.notifications).toMatchObject([{ id: 'longStop' }]);
});

test.each([
  ['iOS was refused', 'ios', { answers: { notifications: 'refuse' } }],
  ['Android was refused', 'android', { answers: { notifications: 'refuse' } }],
  ['only Android’s channel is blocked', 'android', { isChannelBlocked: true }],
])('the app knows that it cannot notify when %s', async (_when, os, settings) => {
  const app = await installOn(os, settings);

  expect(await app.dispatch(canNotify())).toBe(false);
});
