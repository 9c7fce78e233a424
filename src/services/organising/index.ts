import type { BaseDependencies } from '../baseServices';

export function createOrganisingServices(_dependencies: BaseDependencies) {
  return {};
}
