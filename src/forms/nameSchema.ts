import { z } from 'zod';

const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Accepts one line of text in any script. Invisible characters are kept, because emoji and Persian need joiners. */
export function createNameSchema(maxCodePoints: number) {
  return z
    .string()
    .overwrite((name) => name.replace(/[\p{Cc}\u2028\u2029]+/gu, ' '))
    .trim()
    .regex(VISIBLE_CHARACTER, 'Enter a name.')
    .refine((name) => [...name].length <= maxCodePoints, `Use ${maxCodePoints} characters or fewer.`);
}
