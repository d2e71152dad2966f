import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE, TARGET_SIZE } from '@/constants/layout';
import { useOpenLink } from '../hooks/use-open-link';
import { usePalette } from '../hooks/use-palette';
import { Touchable } from './touchable';

export interface Link {
  title: string;
  url: string;
}

interface LinkLineProps {
  lead?: string;
  links: Link[];
}

/** A line of small print. Its links are as tall as any other target. */
export function LinkLine({ lead, links }: LinkLineProps) {
  const openLink = useOpenLink();
  const { mutedText, primary } = usePalette();
  return (
    <View style={styles.line}>
      {lead !== undefined && (
        <Text variant="bodySmall" style={{ color: mutedText }}>
          {lead}
        </Text>
      )}
      {links.map(({ title, url }) => (
        <Touchable
          key={title}
          role="link"
          aria-label={title}
          onPress={() => void openLink(url)}
          style={styles.link}
        >
          <Text variant="bodySmall" style={[styles.title, { color: primary }]}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
  },
  link: { minHeight: TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.xs },
  title: { textDecorationLine: 'underline', letterSpacing: 0 },
});
