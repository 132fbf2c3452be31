import type { z } from 'zod';

/** The contract of one server operation, shared by its caller and its handler. */
export interface Endpoint<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  name: string;
  input: Input;
  output: Output;
}
