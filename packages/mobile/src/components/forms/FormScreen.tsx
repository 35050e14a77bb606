import { useHeaderHeight } from '@react-navigation/elements';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/theme';

interface FormScreenProps extends PropsWithChildren {
  /** Stays above the keyboard and the home indicator. Usually a SubmitButton. */
  footer?: ReactNode;
}

/** The body of a screen with fields. It shrinks for the keyboard, so that none is covered. */
export function FormScreen({ footer, children }: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  return (
    // The keyboard covers the bottom inset, which the footer includes.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.screen}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
