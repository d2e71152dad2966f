import { type ImportCounts, importDump } from './places/import-dump';
import { onStopSignal, runCommand } from './run-command';
import { readImportSettings } from './settings';

function printProgress({ lines, places }: ImportCounts): void {
  console.log(
    `${lines.toLocaleString('en')} lines read, ${places.toLocaleString('en')} places kept`,
  );
}

await runCommand('Nothing was imported', async () => {
  const paths = readImportSettings(process.env, process.argv.slice(2));
  const stop = new AbortController();
  onStopSignal(() => stop.abort());

  printProgress(await importDump({ ...paths, onProgress: printProgress, signal: stop.signal }));
  console.log(`Wrote ${paths.placesPath}. A running server reads it after a restart.`);
});
