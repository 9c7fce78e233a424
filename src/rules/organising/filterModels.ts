import { foldText } from '../../utils/text';

const MAX_LISTED_MODEL_COUNT = 500;

/** Narrows a provider's list by a partly typed name. A complete or unknown name narrows nothing. */
export function filterModels(models: string[], typedName: string): string[] {
  const query = foldText(typedName.trim());
  const matches = models.filter((model) => foldText(model).includes(query));
  const isPartialName = matches.length > 0 && !models.includes(typedName.trim());
  return (isPartialName ? matches : models).slice(0, MAX_LISTED_MODEL_COUNT);
}
