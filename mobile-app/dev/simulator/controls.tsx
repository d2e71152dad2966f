import { syncSensors } from '@/app/services/sensors';
import type { AppStore } from '@/app/store-types';
import { pressureAltitudeM, standardPressureHpa } from '@/features/altimeter';
import { verifyEntitlement } from '@/features/pro';
import { DAY_MS, HOUR_MS } from '@/features/shared';
import { showToast } from '@/features/shared/components/toast';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Text, TextInput } from 'react-native-paper';
import { fakeBilling } from '../dev-adapters';
import { changeWorld, IS_BROWSER, useWorld, type World } from './world';

type Flag = { [Key in keyof World]: World[Key] extends boolean ? Key : never }[keyof World];

interface NumberFieldProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

function NumberField({ label, value, onChange }: NumberFieldProps) {
  const [typed, setTyped] = useState<string | null>(null);

  function apply() {
    const number = Number.parseFloat(typed ?? '');
    if (Number.isFinite(number)) onChange(number);
    setTyped(null);
  }
  return (
    <TextInput
      dense
      label={label}
      accessibilityLabel={label}
      value={typed ?? value.toFixed(1)}
      onChangeText={setTyped}
      onBlur={apply}
      style={styles.field}
    />
  );
}

interface ControlsProps {
  store: AppStore;
  onReset: () => void;
}

export function Controls({ store, onReset }: ControlsProps) {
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

  const storeButton = (label: string, act: () => Promise<unknown>) => (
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

  const isClimbing = !world.isClimbing;
  return (
    <>
      <View style={styles.group}>
        <NumberField
          label="Altitude, m"
          value={world.altitudeM}
          onChange={(altitudeM) => change({ altitudeM })}
        />
        <NumberField
          label="Pressure, hPa"
          value={standardPressureHpa(world.altitudeM) + world.weatherHpa}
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
        {chip('Play a climb', world.isClimbing, {
          isClimbing,
          isClockFast: isClimbing,
          speedMps: isClimbing ? 0.9 : 0,
        })}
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
        {storeButton('Buy Pro', () => fakeBilling.purchase('pro.yearly'))}
        {storeButton('Restore Pro', () => fakeBilling.restore())}
        {storeButton('Lapse Pro', () => fakeBilling.lapse())}
        {toggle('Store fails', 'isStoreFailing')}
      </View>
      <Button mode="outlined" onPress={onReset}>
        Reset to a fresh install
      </Button>
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  field: { flexGrow: 1, width: 130 },
});
