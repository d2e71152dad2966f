import { resolve } from 'node:path';
import { replay } from './replay';
import { readTrace } from './trace';

async function main(file: string | undefined) {
  if (!file) throw new Error('Usage: npm run --silent replay -- FILE.csv');

  // npm runs a script from the project's root, and keeps the user's folder in INIT_CWD.
  const rows = readTrace(resolve(String(process.env.INIT_CWD ?? ''), file));
  for await (const shown of replay(rows)) console.log(JSON.stringify(shown));
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
