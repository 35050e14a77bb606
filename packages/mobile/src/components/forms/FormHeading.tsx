import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { IconTile } from '../Icon';
import { Text } from '../Text';

interface FormHeadingProps {
  icon?: LucideIcon;
  title: string;
  message: string;
}

export function FormHeading({
  icon,
  title,
  message,
}: FormHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone="primary" shape="largeCircle" />
        </View>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="neutral">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  icon: { marginBottom: spacing.sm },
});
