import type { BaseDependencies } from '../baseServices';

export function createAskServices(_dependencies: BaseDependencies) {
  return {};
}
