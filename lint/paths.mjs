import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';

export const ROOT = dirname(import.meta.dirname);
export const APP = 'mobile-app';
export const FEATURES = readdirSync(`${ROOT}/${APP}/features`);

/** All that ships in the app, but for its entry point. */
export const PRODUCT = `${APP}/{app,config,constants,features}/**`;
export const TESTS = ['**/__tests__/**', '**/test/**'];
