import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { getColumnStyles } from './Columns';
import { useIsTablet } from './useIsTablet';
import { usePageStyle } from './usePageStyle';

const columnStyles = getColumnStyles();

/** A page of cards, two across on a tablet. Takes the props of FlatList. */
export function CardList({ renderItem, ...props }) {
  const isTablet = useIsTablet();
  const pageStyle = usePageStyle();
  const columnCount = isTablet ? 2 : 1;
  const renderCell = (info) => <View style={columnStyles.cell}>{renderItem(info)}</View>;
  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={isTablet ? columnStyles.row : undefined}
      renderItem={isTablet ? renderCell : renderItem}
      contentContainerStyle={pageStyle}
      {...props}
    />
  );
}
