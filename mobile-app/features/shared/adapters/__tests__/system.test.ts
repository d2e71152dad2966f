import { addEventListener, configure } from '@react-native-community/netinfo';
import { getBatteryLevelAsync } from 'expo-battery';
import { clock } from '../clock';
import { lifecycle } from '../lifecycle';
import { network } from '../network';
import { system } from '../system';
import { mockAppState } from './support';

const mockWindow = { isKeptOn: false };

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
// As on Android, only the first tag flags the window and only the last one clears it.
jest.mock('expo-keep-awake', () => {
  const tags = new Set();
  return {
    async activateKeepAwakeAsync(tag) {
      if (tags.size === 0) mockWindow.isKeptOn = true;
      tags.add(tag);
    },
    async deactivateKeepAwake(tag) {
      if (tags.delete(tag) && tags.size === 0) mockWindow.isKeptOn = false;
    },
  };
});

describe('battery', () => {
  it.each([
    ['rounds an inexact level', 0.4099999964, 41],
    ['keeps an empty battery', 0, 0],
    ['takes a negative level for unknown', -1, null],
  ])('%s', async (_rule, level, pct) => {
    getBatteryLevelAsync.mockResolvedValue(level);

    expect(await system.getBatteryPct()).toBe(pct);
  });
});

describe('keeping the screen on', () => {
  afterEach(() => system.setScreenKeptOn(false));

  it('follows the last of overlapping calls', async () => {
    await Promise.all([system.setScreenKeptOn(true), system.setScreenKeptOn(false)]);

    expect(mockWindow.isKeptOn).toBe(false);
  });

  it('reaches the new window after Android recreates the activity', async () => {
    await system.setScreenKeptOn(true);
    mockWindow.isKeptOn = false;

    await system.setScreenKeptOn(true);

    expect(mockWindow.isKeptOn).toBe(true);
  });
});

describe('lifecycle', () => {
  it('counts an app under an iOS system sheet as in front', () => {
    mockAppState('inactive');

    expect(lifecycle.isInFront()).toBe(true);
  });

  it('reports leaving and returning once each', () => {
    const moveAppTo = mockAppState('active');
    const listener = jest.fn();
    lifecycle.onChange(listener);

    ['inactive', 'active', 'inactive', 'background', 'active'].forEach(moveAppTo);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('network', () => {
  function countReconnects(connections) {
    const listener = jest.fn();
    network.onReconnect(listener);
    const [report] = addEventListener.mock.lastCall;
    connections.forEach((isConnected) => report({ isConnected }));
    return listener.mock.calls.length;
  }

  it("turns off NetInfo's polling of an outside host", () => {
    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it('does not take being online at launch for a reconnection', () => {
    expect(countReconnects([null, true, true])).toBe(0);
  });

  it('reports each return of the connection once', () => {
    expect(countReconnects([false, true, true, false, null, true])).toBe(2);
  });
});

describe('clock', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('ticks once a second however often it is started', () => {
    const onTick = jest.fn();
    clock.startTicking(onTick);
    clock.startTicking(onTick);

    jest.advanceTimersByTime(3000);

    expect(onTick).toHaveBeenCalledTimes(3);
  });
});
