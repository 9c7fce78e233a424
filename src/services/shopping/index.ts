import type { BaseDependencies } from '../baseServices';
import { createListAdditions } from './listAdditions';
import { createListEditor } from './listEditor';
import { createListReader } from './listReader';

export function createShoppingServices(dependencies: BaseDependencies) {
  const reader = createListReader(dependencies);
  return {
    shopping: {
      ...reader,
      ...createListAdditions(dependencies, reader.getList),
      ...createListEditor(dependencies),
    },
  };
}
