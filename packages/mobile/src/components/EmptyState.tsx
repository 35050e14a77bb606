import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  /** Artwork or a large IconTile. */
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Fills the free space of a screen, and says what to do next. `children` are its actions. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text tone="neutral" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: 2 * spacing.xxl,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  message: { marginBottom: spacing.sm },
});
