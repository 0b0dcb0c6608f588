import * as fc from 'fast-check';

import { parseIncomingMessage } from '@/link/incomingMessages';

import examples from '../../../docs/protocol-examples.json';
import { getExample } from './protocolExamples';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 500 };
const PLACEHOLDER = '<replaced value>';

const parseObject = (message: object) => parseIncomingMessage(JSON.stringify(message));
const createNestedArrays = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

function listLeaves(value, path = []) {
  if (typeof value !== 'object' || value === null) return [{ path, value }];
  return Object.entries(value).flatMap(([key, child]) => listLeaves(child, [...path, key]));
}

/** Substitutes raw text, because JSON.stringify cannot produce non-finite numbers or very deep nesting. */
function replaceField({ example, path }, rawText: string) {
  const message = JSON.parse(JSON.stringify(example));
  path.slice(0, -1).reduce((parent, key) => parent[key], message)[path.at(-1)] = PLACEHOLDER;
  return JSON.stringify(message).replace(`"${PLACEHOLDER}"`, () => rawText);
}

function expectAllDropped(texts: fc.Arbitrary<string>) {
  fc.assert(
    fc.property(texts, (text) => {
      expect(parseIncomingMessage(text)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
}

const fields = examples.toApp.flatMap((example) => listLeaves(example).map((leaf) => ({ example, ...leaf })));
const anyExample = fc.constantFrom(...examples.toApp);

test.each(examples.toApp)('accepts documented example $# of type $t', (example) => {
  expect(parseObject(example)).not.toBeNull();
});

test('ignores unknown fields', () => {
  expect(parseObject({ t: 'pong', n: 17, type: 'other', uptime: [1] })).toEqual({ type: 'pong', pingNumber: 17 });
});

test.each([undefined, 2, 4])('treats hello_ack with protocolVersion %s as the base protocol', (protocolVersion) => {
  const message = parseObject({ t: 'hello_ack', ver: '3.3', camera: 'Camera', fps: 24, protocolVersion });

  expect(message).toMatchObject({ addon: { supportsExtension: false, computerId: null, computerName: null } });
});

test.each([
  ['hello_ack', { fps: 0 }],
  ['rec_done', { frames: -1 }],
  ['rec_done', { frames: 1.5 }],
  ['progress', { fraction: 1.01 }],
  ['announce', { port: 65536 }],
  ['rec_missing', { missingRanges: [[9, 3]] }],
  ['preview_frame', { width: 0 }],
  ['scene_state', { renderAspect: 0 }],
  ['scene_state', { controlOwner: 'nobody' }],
])('drops %s with %j', (type, invalidFields) => {
  expect(parseObject({ ...getExample(type), ...invalidFields })).toBeNull();
});

describe('limits', () => {
  test.each([
    ['scene_state', 'cameraNames', 100, 'Camera'],
    ['rec_missing', 'missingRanges', 60, [1, 2]],
  ])('%s.%s has at most %d elements', (type, field, maxLength, element) => {
    const parseWithLength = (length) => parseObject({ ...getExample(type), [field]: Array(length).fill(element) });

    expect(parseWithLength(maxLength)).not.toBeNull();
    expect(parseWithLength(maxLength + 1)).toBeNull();
  });

  test('a message has at most 2 MiB', () => {
    const emptyFrame = { ...getExample('preview_frame'), jpegBase64: '' };
    const maxBase64Length = 2 * 1024 * 1024 - JSON.stringify(emptyFrame).length;

    expect(parseObject({ ...emptyFrame, jpegBase64: 'A'.repeat(maxBase64Length) })).not.toBeNull();
    expect(parseObject({ ...emptyFrame, jpegBase64: 'A'.repeat(maxBase64Length + 1) })).toBeNull();
  });

  test('a message has at most 8 levels', () => {
    expect(parseIncomingMessage(`{"t":"pong","n":1,"unknown":${createNestedArrays(7)}}`)).not.toBeNull();
    expect(parseIncomingMessage(`{"t":"pong","n":1,"unknown":${createNestedArrays(8)}}`)).toBeNull();
  });
});

describe('drops', () => {
  test('any truncated message', () => {
    const texts = anyExample.map((example) => JSON.stringify(example));

    expectAllDropped(fc.tuple(texts, fc.nat()).map(([text, length]) => text.slice(0, length % text.length)));
  });

  test('any message with a mistyped field', () => {
    const typedFields = fc.constantFrom(...fields.filter(({ value }) => value !== null));
    const replacements = fc.oneof(fc.string(), fc.integer(), fc.boolean(), fc.array(fc.nat()), fc.constant({}));

    expectAllDropped(
      fc
        .tuple(typedFields, replacements)
        .filter(([field, replacement]) => typeof field.value !== typeof replacement)
        .map(([field, replacement]) => replaceField(field, JSON.stringify(replacement))),
    );
  });

  test('any message with a non-finite number', () => {
    const numericFields = fc.constantFrom(...fields.filter(({ value }) => typeof value === 'number'));
    const literals = fc.constantFrom('NaN', 'Infinity', '-Infinity', '1e999', '-1e999');

    expectAllDropped(fc.tuple(numericFields, literals).map(([field, literal]) => replaceField(field, literal)));
  });

  test('any message that is padded past the size limit', () => {
    const lengths = fc.integer({ min: 2 * 1024 * 1024 + 1, max: 64 * 1024 * 1024 });

    expectAllDropped(fc.tuple(anyExample, lengths).map(([example, length]) => JSON.stringify(example).padEnd(length)));
  });

  test('any message with a deeply nested unknown field', () => {
    expectAllDropped(
      fc
        .tuple(anyExample, fc.integer({ min: 8, max: 20_000 }))
        .map(([example, depth]) => replaceField({ example, path: ['unknown'] }, createNestedArrays(depth))),
    );
  });

  test('arbitrary text and JSON', () => {
    expectAllDropped(fc.oneof(fc.string({ unit: 'binary' }), fc.json()));
  });
});
