import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TARGET_SIZE } from '@/constants/layout';
import { useAppNavigation } from '../hooks/use-app-navigation';
import { IconAction } from './button';

interface ScreenProps {
  title: ReactNode;
  children: ReactNode;
  /** A tab has no way back, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  /** For content that scrolls by itself, such as a long list. */
  hasOwnScroll?: boolean;
  actions?: ReactNode;
}

export function Screen({
  title,
  children,
  isTab = false,
  hasOwnScroll = false,
  actions,
}: ScreenProps) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACE.m + (isTab ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && (
          <IconAction icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
        )}
        <Text variant="titleLarge" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {hasOwnScroll ? (
        <View style={[styles.content, styles.fill, { paddingBottom }]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: TARGET_SIZE + 2 * SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.m,
  },
  tabHeader: { paddingLeft: SPACE.l },
  title: { flex: 1, fontWeight: '700' },
  content: { flexGrow: 1, gap: SPACE.s, paddingHorizontal: SPACE.m },
});
