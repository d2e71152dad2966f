import { runApp } from '@/test/running-app';

/** The app just after its first snapshot, which has these values, has arrived. */
export async function runOnline(weather = {}, options = {}) {
  const app = await runApp({ altitudeM: 2017, isOnline: true, ...options });
  Object.assign(app.backend.weather, weather);
  await app.pass({ seconds: 1 });
  return app;
}
