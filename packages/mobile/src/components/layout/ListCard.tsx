import { Children, Fragment, isValidElement } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { Text } from '../Text';
import { Card, Divider } from './Card';

/** Puts a divider between its children. */
export function DividedList({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps): ReactNode {
  return (
    <Text role="heading" variant="caption" tone="neutral" style={styles.title}>
      {title}
    </Text>
  );
}

interface ListCardProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A card of rows, with an optional title above it and a footnote below. */
export function ListCard({
  title,
  footnote,
  children,
}: ListCardProps): ReactNode {
  return (
    <View style={styles.section}>
      {title ? <SectionTitle title={title} /> : null}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
      {footnote ? (
        <Text variant="caption" tone="neutral" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.xs,
    fontWeight: '600',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  card: { paddingVertical: 0 },
  footnote: { marginHorizontal: spacing.xs },
});
