import type { BaseDependencies } from '../baseServices';

export function createShoppingServices(_dependencies: BaseDependencies) {
  return {};
}
