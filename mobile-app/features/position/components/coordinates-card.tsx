import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { FIGURE_SIZE } from '@/constants/typography';
import { copyText, DASH } from '@/features/shared';
import { IconAction } from '@/features/shared/components/button';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Caption, Label } from '@/features/shared/components/text';
import { showToast } from '@/features/shared/components/toast';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { selectCoordinateTexts, selectNoFixReason } from '../position-texts';

export function CoordinatesCard() {
  const dispatch = useAppDispatch();
  const texts = useAppSelector(selectCoordinateTexts);
  const noFixReason = useAppSelector(selectNoFixReason);

  async function copy(decimal: string) {
    showToast(
      (await dispatch(copyText(decimal))) ? 'Coordinates copied' : 'They could not be copied.',
    );
  }

  return (
    <Panel padding="tight" style={styles.card}>
      <View accessible style={styles.words}>
        <Label>
          {[texts?.signal ?? 'Position', texts?.margin, texts?.age].filter(Boolean).join(' · ')}
        </Label>
        <Figure size={FIGURE_SIZE.small}>{texts?.decimal ?? DASH}</Figure>
        <Caption>{texts?.dms ?? noFixReason}</Caption>
      </View>
      {texts && (
        <IconAction
          icon="content-copy"
          label="Copy coordinates"
          onPress={() => void copy(texts.decimal)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  words: { flex: 1 },
});
