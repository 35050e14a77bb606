import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { sizes, spacing } from '../../theme/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Card } from './Card';

/** Lays `Tile`s out in three columns, or two in a narrow layout. */
export function TileGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

interface TileProps {
  label: string;
  value: string;
  icon?: LucideIcon;
  /** Takes half of a row in every layout. */
  isWide?: boolean;
  isWarning?: boolean;
  /** Greys the value out, because it is stale or unknown. */
  isDimmed?: boolean;
}

export const Tile = memo(function Tile({
  label,
  value,
  icon,
  isWide = false,
  isWarning,
  isDimmed,
}: TileProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const tone = isWarning ? 'warning' : undefined;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      tone={tone}
      style={[styles.tile, (isWide || isNarrow) && styles.wideTile]}
    >
      <View style={styles.label}>
        {icon && (
          <Icon icon={icon} size={sizes.smallIcon} tone={tone ?? 'neutral'} />
        )}
        <Text variant="caption" tone={tone ?? 'neutral'}>
          {label}
        </Text>
      </View>
      <Text
        variant="bodyStrong"
        tone={tone ?? (isDimmed ? 'neutral' : undefined)}
        style={styles.value}
      >
        {value}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  wideTile: { flexBasis: '45%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { letterSpacing: -0.2 },
});
