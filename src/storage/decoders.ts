import { isPlainObject } from 'remeda';
import type { z } from 'zod';

export interface Decoded<Value> {
  value: Value;
  /** The number of records or fields that failed validation and are absent from `value`. */
  invalidCount: number;
}

/** Returns null when `data` as a whole has the wrong type. */
export type Decoder<Value> = (data: unknown) => Decoded<Value> | null;

/** Returns a decoder for an array that skips each element that fails `schema`. */
export function decodeRecords<Item>(schema: z.ZodType<Item>): Decoder<Item[]> {
  return (data) => {
    if (!Array.isArray(data)) return null;
    const value = data.flatMap((record) => {
      const result = schema.safeParse(record);
      return result.success ? [result.data] : [];
    });
    return { value, invalidCount: data.length - value.length };
  };
}

/** Returns a decoder for an object that takes each missing or invalid field from `defaults`. */
export function decodeFields<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
  defaults: z.output<Schema>,
): Decoder<z.output<Schema>> {
  return (data) => {
    if (!isPlainObject(data)) return null;
    const validFields: Record<string, unknown> = {};
    let invalidCount = 0;
    for (const [name, fieldSchema] of Object.entries(schema.shape)) {
      if (!(name in data)) continue;
      const result = fieldSchema.safeParse(data[name]);
      if (result.success) validFields[name] = result.data;
      else invalidCount += 1;
    }
    return { value: { ...defaults, ...validFields }, invalidCount };
  };
}
