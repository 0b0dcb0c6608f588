import { z } from 'zod';

import { decodeFields, decodeRecords } from '@/storage/decoders';

describe('decodeRecords', () => {
  const decode = decodeRecords(z.object({ name: z.string() }));

  test('keeps the valid records and counts the others', () => {
    expect(decode([{ name: 'first' }, { name: 2 }, null, { name: 'last' }])).toEqual({
      value: [{ name: 'first' }, { name: 'last' }],
      invalidCount: 2,
    });
  });

  test.each([[{}], ['text'], [null], [undefined]])('rejects %j, which is not an array', (data) => {
    expect(decode(data)).toBeNull();
  });
});

describe('decodeFields', () => {
  const decode = decodeFields(z.object({ fps: z.number(), name: z.string().nullable() }), { fps: 24, name: 'default' });

  test('replaces only the invalid field with its default', () => {
    expect(decode({ fps: 'fast', name: null })).toEqual({ value: { fps: 24, name: null }, invalidCount: 1 });
  });

  test('takes the default for a missing field without counting it', () => {
    expect(decode({ fps: 30 })).toEqual({ value: { fps: 30, name: 'default' }, invalidCount: 0 });
  });

  test('ignores an unknown field', () => {
    expect(decode({ color: 'red' })).toEqual({ value: { fps: 24, name: 'default' }, invalidCount: 0 });
  });

  test.each([[[]], ['text'], [null], [undefined]])('rejects %j, which is not an object', (data) => {
    expect(decode(data)).toBeNull();
  });
});
