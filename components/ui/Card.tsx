import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Draws a divider between each two of its children. */
export function DividedList({ children, ...props }: ViewProps): ReactElement {
  return (
    <View {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card whose children are rows. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useStyles().list}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

interface ListCardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Adjacent cells look like a `ListCard`. */
export function ListCardCell({ isFirst, isLast, children }: ListCardCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  list: { paddingVertical: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.border },
  cell: { paddingHorizontal: SPACING.gutter, backgroundColor: colors.card },
  firstCell: { paddingTop: SPACING.xs, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { paddingBottom: SPACING.xs, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
