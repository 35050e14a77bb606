import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import type { Tone } from '../../theme/theme';
import { IconTile } from '../Icon';
import { PopOnChange } from '../PopOnChange';
import { Text } from '../Text';

export interface SheetMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
}

/** The centred icon, title and explanation at the top of a sheet. */
export function SheetMessage({
  icon,
  tone = 'primary',
  title,
  message,
}: SheetMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <PopOnChange value={tone}>
        <IconTile icon={icon} tone={tone} shape="largeCircle" />
      </PopOnChange>
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text tone="neutral" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, marginBottom: spacing.sm },
  title: { alignSelf: 'stretch', marginTop: 6 },
  message: { alignSelf: 'stretch', fontSize: 15, lineHeight: 21 },
});
