import { RefreshControl } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAction } from './useAction';

/** Returns a scroll view's pull-to-refresh control, or undefined without `onRefresh`. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>
): ScrollViewProps['refreshControl'] {
  const { colors } = useTheme();
  const refresh = useAction(async () => onRefresh?.());

  return (
    onRefresh && (
      <RefreshControl
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        tintColor={colors.textSecondary}
      />
    )
  );
}
