import { logger, mapConsoleTransport } from 'react-native-logs';
import type { Log } from '@/features/shared/device';

/** Writes to the console. Nothing is sent anywhere. */
export const log: Log = logger.createLogger({ transport: mapConsoleTransport });
