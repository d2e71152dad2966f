import { buildApp } from './app';
import { createOpenMeteo } from './forecast/open-meteo';
import { createGazetteer } from './places/gazetteer';
import { openPlacesFile } from './places/places-file';
import { onStopSignal, runCommand } from './run-command';
import { readServerSettings } from './settings';

await runCommand('The server cannot start', async () => {
  const settings = readServerSettings(process.env);
  const app = await buildApp(
    {
      forecast: createOpenMeteo(settings.forecastOrigin),
      gazetteer: createGazetteer(openPlacesFile(settings.placesPath)),
      now: Date.now,
    },
    { ...settings, logger: true },
  );

  await app.listen({ host: settings.host, port: settings.port });
  onStopSignal(() => void app.close());
});
