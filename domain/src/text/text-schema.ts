import { z } from 'zod';

export const createTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength, `Keep it to ${maxLength} characters.`);
