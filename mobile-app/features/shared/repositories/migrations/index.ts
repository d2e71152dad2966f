import { FORMAT_1 } from './format-1';
import { FORMAT_2 } from './format-2';

/**
 * The script at index n takes the database from version n to n + 1.
 * A released script never changes: add another.
 */
export const MIGRATIONS = [FORMAT_1, FORMAT_2];
