import type { i18n as I18n } from 'i18next';
import type { EditContext } from '../types/record';
import type { Ports } from './ports';
import type { Database } from './storage/database';

/** The dependencies that every service may use. */
export interface ServiceContext extends Ports {
  database: Database;
  i18n: I18n;
  getEditContext: () => EditContext;
}
