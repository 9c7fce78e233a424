import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenMemory(): (memoryId: string) => void {
  const navigation = useNavigation();
  return useCallback((id) => navigation.navigate('MemoryDetail', { id }), [navigation]);
}
