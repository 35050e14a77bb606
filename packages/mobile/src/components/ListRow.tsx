import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccessibilityProps } from 'react-native';
import { spacing } from '../theme/theme';
import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked'
> {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  /** An Icon, an IconTile or an Avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  /** By default, a pressable row without a tone has one. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

/** One row of a ListCard or a sheet. */
export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  tone,
  onPress,
  hasChevron = onPress !== undefined && tone === undefined,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View
          style={[styles.texts, subtitle !== undefined && styles.wrappingTexts]}
        >
          <Text
            variant={subtitle === undefined ? 'body' : 'bodyStrong'}
            tone={isDisabled ? 'neutral' : tone}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="neutral">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone="neutral" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && !isDisabled && (
        <Icon icon={ChevronRight} size={18} tone="neutral" />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
    // A disabled row is not faded, because its subtitle gives the reason.
    opacity: 1,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  wrappingTexts: { flexBasis: '50%' },
  value: { fontSize: 15 },
});
