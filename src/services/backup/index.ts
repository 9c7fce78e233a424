import type { BaseDependencies } from '../baseServices';

export function createBackupServices(_dependencies: BaseDependencies) {
  return {};
}
