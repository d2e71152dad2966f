import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { useAnnouncement } from '../hooks/use-announcement';
import { usePalette } from '../hooks/use-palette';
import { Button, IconAction } from './button';
import { Panel } from './panel';

interface NoticeProps {
  title: string;
  message: string;
  isUrgent?: boolean;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Notice({ title, message, isUrgent = false, action, onDismiss }: NoticeProps) {
  useAnnouncement(`${title}. ${message}`);
  const palette = usePalette();
  const accent = isUrgent ? palette.danger : palette.caution;
  const backgroundColor = isUrgent ? palette.dangerTint : palette.cautionTint;

  return (
    <Panel padding="none" style={[styles.notice, { backgroundColor, borderColor: accent }]}>
      <View style={[styles.words, onDismiss && styles.besideDismiss]}>
        <View style={styles.heading}>
          <Icon source={isUrgent ? 'alert' : 'information'} size={18} color={accent} />
          <Text variant="titleSmall" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text variant="bodyMedium">{message}</Text>
        {action && (
          <View style={styles.action}>
            <Button {...action} />
          </View>
        )}
      </View>
      {onDismiss && <IconAction icon="close" label={`Dismiss: ${title}`} onPress={onDismiss} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row' },
  words: { flex: 1, gap: 2, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  besideDismiss: { paddingRight: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  title: { flex: 1, fontWeight: '700' },
  action: { alignSelf: 'flex-start', marginTop: SPACE.s },
});
