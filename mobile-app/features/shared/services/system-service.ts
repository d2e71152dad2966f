import type { AppThunk } from '@/app/store-types';
import type { System } from '../device';
import { attempt } from './attempt';

export const vibrate = (feel: Parameters<System['vibrate']>[0]) =>
  attempt('vibrate', ({ system }) => system.vibrate(feel));

export const copyText = (text: string) => attempt('copy', ({ system }) => system.copyText(text));

export const openWebPage = (url: string) =>
  attempt('open a web page', ({ system }) => system.openWebPage(url));

export const openAppSettings = () =>
  attempt('open settings', ({ system }) => system.openAppSettings());

export const openLocationSettings = () =>
  attempt('open location settings', ({ system }) => system.openLocationSettings());

export const restartApp = () => attempt('restart', ({ system }) => system.restartApp());

export const logError =
  (message: string, cause: unknown): AppThunk =>
  (_dispatch, _getState, { log }) =>
    log.error(message, cause);
