import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/theme';
import { ListCard } from './layout/ListCard';
import { Pulse } from './Pulse';

const PULSE_PHASE_MS = 800;

/** The loading state of a screen: `SkeletonBlock`s in the shape of its content. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <Pulse
      minOpacity={0.55}
      phaseMs={PULSE_PHASE_MS}
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      {children}
    </Pulse>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.block,
        { width, height, backgroundColor: colors.surfaceMuted },
      ]}
    />
  );
}

interface ListSkeletonProps {
  rowCount: number;
}

export function ListSkeleton({ rowCount }: ListSkeletonProps): ReactNode {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_item, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={36} height={36} />
            <View style={styles.lines}>
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="70%" height={10} />
            </View>
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
