import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/theme';
import { CaptionIcon } from './Icon';
import { Text } from './Text';

interface FootnoteProps {
  text: string;
}

/** A caveat about the figures beside it. */
export function Footnote({ text }: FootnoteProps): ReactNode {
  return (
    <View style={styles.footnote}>
      <CaptionIcon icon={Info} size={sizes.smallIcon} tone="neutral" />
      <Text variant="caption" tone="neutral">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 6, marginHorizontal: spacing.xs },
});
