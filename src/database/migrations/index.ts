import { initialSchema } from "./001-initial-schema";

/** Migration N is at index N - 1. A released migration never changes; append a new one instead. */
export const MIGRATIONS: readonly string[] = [initialSchema];
