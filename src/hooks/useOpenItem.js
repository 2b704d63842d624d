import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenItem() {
  const navigation = useNavigation();
  return useCallback((itemId) => navigation.navigate('ItemDetail', { itemId }), [navigation]);
}
