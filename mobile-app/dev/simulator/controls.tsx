import { syncSensors } from '@/app/services/sensors';
import type { AppStore } from '@/app/store-types';
import { pressureAltitudeM } from '@/features/altimeter';
import { verifyEntitlement } from '@/features/pro';
import { DAY_MS, HOUR_MS } from '@/features/shared';
import { showToast } from '@/features/shared/components/toast';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Text } from 'react-native-paper';
import { fakeBilling } from '../dev-adapters';
import { NumberField } from './number-field';
import { resetToFreshInstall } from './reset';
import { airPressureHpa, changeWorld, IS_BROWSER, useWorld, type World } from './world';

const CLIMBING = { isClimbing: true, isClockFast: true, speedMps: 0.9 };
const RESTING = { isClimbing: false, isClockFast: false, speedMps: 0 };

/** The name of anything in the world that is on or off. */
type Flag = { [Key in keyof World]: World[Key] extends boolean ? Key : never }[keyof World];

interface ControlsProps {
  store: AppStore;
}

export function Controls({ store }: ControlsProps) {
  const world = useWorld();

  /** The app looks at its permissions again, as it does on return from the phone's settings. */
  function change(changes: Partial<World>) {
    changeWorld(changes);
    void store.dispatch(syncSensors());
  }

  const chip = (label: string, isOn: boolean, changes: Partial<World>) => (
    <Chip
      key={label}
      accessibilityLabel={label}
      selected={isOn}
      mode={isOn ? 'flat' : 'outlined'}
      onPress={() => change(changes)}
    >
      {label}
    </Chip>
  );
  const toggle = (label: string, flag: Flag) => chip(label, world[flag], { [flag]: !world[flag] });

  const billingButton = (label: string, act: () => Promise<unknown>) => (
    <Button
      onPress={() =>
        void act().then(
          () => store.dispatch(verifyEntitlement()),
          (error: unknown) => showToast(String(error)),
        )
      }
    >
      {label}
    </Button>
  );

  return (
    <>
      <Text variant="labelLarge">Place</Text>
      <View style={styles.group}>
        <NumberField
          label="Altitude, m"
          value={world.altitudeM}
          onChange={(altitudeM) => change({ altitudeM })}
        />
        <NumberField
          label="Pressure, hPa"
          value={airPressureHpa(world)}
          onChange={(hpa) => change({ altitudeM: pressureAltitudeM(hpa - world.weatherHpa) })}
        />
        <NumberField
          label="Speed, m/s"
          value={world.speedMps}
          onChange={(speedMps) => change({ speedMps })}
        />
        <NumberField
          label="Heading, °"
          value={world.headingDeg}
          onChange={(headingDeg) => change({ headingDeg })}
        />
      </View>
      <Text variant="labelLarge">Time</Text>
      <View style={styles.group}>
        {chip('Play a climb', world.isClimbing, world.isClimbing ? RESTING : CLIMBING)}
        {toggle('Fast clock', 'isClockFast')}
        {toggle('Storm coming', 'isStormComing')}
        {chip('Skip 4 h', false, { clockAheadMs: world.clockAheadMs + 4 * HOUR_MS })}
        {chip('Skip a day', false, { clockAheadMs: world.clockAheadMs + DAY_MS })}
      </View>
      <Text variant="labelLarge">Phone</Text>
      <View style={styles.group}>
        {!IS_BROWSER && toggle('Simulated sensors', 'isSimulated')}
        {toggle('GPS signal', 'hasGps')}
        {toggle('Online', 'isOnline')}
        {toggle('Notifications allowed', 'areNotificationsAllowed')}
        {toggle('Photos allowed', 'arePhotosAllowed')}
        {(['granted', 'approximate', 'switchedOff', 'refused'] as const).map((locationAccess) =>
          chip(`Location ${locationAccess}`, world.locationAccess === locationAccess, {
            locationAccess,
          }),
        )}
        {(['granted', 'refused', 'missing'] as const).map((barometerAccess) =>
          chip(`Barometer ${barometerAccess}`, world.barometerAccess === barometerAccess, {
            barometerAccess,
          }),
        )}
      </View>
      <Text variant="labelLarge">App store</Text>
      <View style={styles.group}>
        {billingButton('Buy Pro', () => fakeBilling.purchase('pro.yearly'))}
        {billingButton('Restore Pro', () => fakeBilling.restore())}
        {billingButton('Lapse Pro', () => fakeBilling.lapse())}
        {toggle('Store fails', 'isStoreFailing')}
      </View>
      <Button mode="outlined" onPress={() => void resetToFreshInstall()}>
        Reset to a fresh install
      </Button>
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
