import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Product } from '../types/shopping';
import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

export function useShoppingList() {
  return useStoredData(['shoppingList'], ({ shopping }) => shopping.getList());
}

/** Loads earlier purchases when the screen gains focus, and not again after each tick. */
export function usePurchases(): Product[] | undefined {
  const { shopping } = useServices();
  return useQuery({
    queryKey: ['purchases'],
    queryFn: shopping.listPurchases,
    enabled: useIsFocused(),
    staleTime: 0,
  }).data;
}
