import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { Category } from '../types/memory';

export type IconName = IoniconsIconName;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  shopping: 'cart-outline',
  home: 'home-outline',
  medical: 'medkit-outline',
  recipes: 'restaurant-outline',
  tasks: 'checkmark-circle-outline',
  general: 'document-text-outline',
};
