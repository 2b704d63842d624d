import { Children } from 'react';
import { View } from 'react-native';

import { spacing } from '../../theme';
import { useIsTablet } from './useIsTablet';

/** Returns the styles of a row of two equal cells that are `gap` apart. */
export function getColumnStyles(gap = spacing.sm) {
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -gap / 2 },
    cell: { width: '50%', paddingHorizontal: gap / 2 },
  };
}

/**
 * Stacks its children on a phone, and lays them out two across on a tablet.
 * @param {{rowGap?: number, columnGap?: number, children: import('react').ReactNode}} props A
 *   fragment fills one cell.
 */
export function Columns({ rowGap = spacing.sm, columnGap, children }) {
  const isTablet = useIsTablet();
  const columnStyles = getColumnStyles(columnGap);
  return (
    <View style={[{ rowGap }, isTablet && columnStyles.row]}>
      {Children.map(children, (child) => (
        <View style={[{ rowGap }, isTablet && columnStyles.cell]}>{child}</View>
      ))}
    </View>
  );
}
