import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'hypso-'));

afterAll(() => rmSync(folder, { recursive: true }));

/** A new path, which is deleted once the test file has run. */
export const scratchFile = () => join(folder, randomUUID());
