import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import type { FlatListProps, ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/theme';

interface RefreshProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

function useScrollProps({
  onRefresh,
}: RefreshProps): Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl'
> {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;
  return {
    contentContainerStyle: [
      styles.content,
      { paddingBottom: spacing.xl + (hasTabBar ? 0 : insets.bottom) },
    ],
    refreshControl: useRefreshControl(onRefresh),
  };
}

/** The scrolling body of a screen, with its margins and the gap between cards. */
export function ScrollScreen({
  onRefresh,
  children,
}: PropsWithChildren<RefreshProps>): ReactNode {
  return <ScrollView {...useScrollProps({ onRefresh })}>{children}</ScrollView>;
}

/** The same for a list of any length, which is virtualised. */
export function ListScreen<Item>({
  onRefresh,
  ...props
}: Omit<FlatListProps<Item>, 'onRefresh'> & RefreshProps): ReactNode {
  return (
    <FlatList
      {...useScrollProps({ onRefresh })}
      ListHeaderComponentStyle={styles.listHeader}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  listHeader: { gap: spacing.md },
});
