import { createRequiredContext } from '../contexts/createRequiredContext';
import type { Services } from '../services/createServices';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
