import { z } from './deps.ts';

const LONGEST_TEXT = 1000;

/** Text that Postgres can hold. The database cleans it and applies each field's real limit. */
export const text = z
  .string()
  .max(LONGEST_TEXT)
  .refine((value) => value.isWellFormed() && !value.includes('\0'));

export const noInput = z.object({});

export const postAddress = z.object({ familyId: z.guid(), postId: z.guid() });
