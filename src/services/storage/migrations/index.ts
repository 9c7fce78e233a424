import { initialSchema } from './0001-initial-schema';

/** The statements at index N upgrade `user_version` N to N + 1. Released entries never change. */
export const MIGRATIONS: string[][] = [initialSchema];
