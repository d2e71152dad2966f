import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** Starts the server's dev entry on a free loopback port. */
export async function startDevBackend() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: join(__dirname, '../../../server'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  for await (const line of createInterface(server.stdout)) {
    const [url] = /http:\S+/.exec(line) ?? [];
    if (url) return { url, stop: () => void server.kill() };
  }
  throw new Error('The dev backend did not start.');
}
