import type { z } from 'zod';
import { createStoredValue, type StoredValue } from './stored-value';

/** Returns a getter of each user's own stored value. */
export function createUserValue<T>(
  name: string,
  schema: z.ZodType<T>,
  initialValue: T,
): (userId: string) => StoredValue<T> {
  const valuesByUserId = new Map<string, StoredValue<T>>();
  return (userId) => {
    const value = valuesByUserId.get(userId) ?? createStoredValue(`${userId}.${name}`, schema, initialValue);
    valuesByUserId.set(userId, value);
    return value;
  };
}
