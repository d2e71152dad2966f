import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '@/features/shared/device';
import { barometer } from './barometer';
import { clock } from './clock';
import { gps } from './gps';
import { heading } from './heading';
import { lifecycle } from './lifecycle';
import { log } from './log';
import { messaging } from './messaging';
import { network } from './network';
import { sql } from './sql';
import { system } from './system';
import { accelerometer, magnetometer } from './vector-sensors';

/**
 * The adapters that need no native build of our own. The others are added in `release.ts`,
 * because merely importing their libraries can throw where the native module is absent.
 */
export const coreAdapters = {
  gps,
  barometer,
  accelerometer,
  magnetometer,
  heading,
  sql,
  keyValue: AsyncStorage,
  clock,
  lifecycle,
  network,
  messaging,
  system,
  log,
} satisfies Partial<Adapters>;
