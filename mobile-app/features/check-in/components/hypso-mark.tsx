import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Figure } from '@/features/shared/components/figure';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { CONTOUR_PATHS } from '@/features/shared/utils/contours';

const SUMMIT_RINGS = CONTOUR_PATHS.slice(0, 3);
const SUMMIT_VIEW_BOX = '122 137 140 140';

interface HypsoMarkProps {
  textSize: number;
}

/** The summit from the app's icon, beside its name. */
export function HypsoMark({ textSize }: HypsoMarkProps) {
  const ink = usePalette().text;
  const iconSize = 1.5 * textSize;

  return (
    <View style={[styles.mark, { gap: textSize / 5 }]}>
      <Svg width={iconSize} height={iconSize} viewBox={SUMMIT_VIEW_BOX}>
        {SUMMIT_RINGS.map((path, ring) => (
          <Path key={path} d={path} fill={ring === 0 ? ink : 'none'} stroke={ink} strokeWidth={7} />
        ))}
      </Svg>
      <Figure size={textSize} allowFontScaling={false}>
        Hypso
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center' },
});
