import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useProGate } from '@/features/pro/hooks/use-pro-gate';
import {
  selectSlots,
  SLOT_KINDS,
  slotChosen,
  type SlotIndex,
  type SlotKind,
} from '@/features/settings';
import { vibrate } from '@/features/shared';
import { IconAction } from '@/features/shared/components/button';
import { ChoiceDialog } from '@/features/shared/components/choice-dialog';
import { LiveTile, type TileSelector } from '@/features/shared/components/tile';
import { useLongPress } from '@/features/shared/hooks/use-gestures';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';

const NAMES: Record<SlotKind, string> = {
  pressure: 'Pressure',
  oxygen: 'Oxygen',
  feelsLike: 'Feels like',
  uv: 'UV index',
  speed: 'Hiking speed',
};

const CHOICES = SLOT_KINDS.map((value) => ({ value, label: NAMES[value] }));

interface SlotProps {
  index: SlotIndex;
  tiles: Record<SlotKind, TileSelector>;
}

export function Slot({ index, tiles }: SlotProps) {
  const dispatch = useAppDispatch();
  const withPro = useProGate();
  const kind = useAppSelector((state) => selectSlots(state)[index]);
  const [isPicking, setIsPicking] = useState(false);

  function openPicker() {
    void dispatch(vibrate('tap'));
    withPro(() => setIsPicking(true));
  }

  return (
    <GestureDetector gesture={useLongPress(`slot-${index + 1}`, openPicker)}>
      <View collapsable={false} style={styles.slot}>
        <LiveTile select={tiles[kind]} />
        <View style={styles.corner}>
          <IconAction
            icon="dots-vertical"
            label={`Change slot ${index + 1}`}
            onPress={openPicker}
          />
        </View>
        {isPicking && (
          <ChoiceDialog
            title="Show in this slot"
            choices={CHOICES}
            chosen={kind}
            onChoose={(chosen) => dispatch(slotChosen({ index, kind: chosen }))}
            onClose={() => setIsPicking(false)}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1 },
  corner: { position: 'absolute', top: -2, right: -8 },
});
