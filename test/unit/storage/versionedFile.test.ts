import { range } from 'remeda';
import { z } from 'zod';

import { decodeRecords } from '@/storage/decoders';
import { VersionedFile } from '@/storage/versionedFile';

import { FakeFiles } from '../../fakes/fakeFiles';

const FILE_NAME = 'names.json';
const decodeNames = decodeRecords(z.string());

function serializeFile(data, version = 1) {
  return JSON.stringify({ version, data });
}

/** Loads the file as a new launch of the app does. */
async function openFile(files) {
  const issues = [];
  const file = new VersionedFile(files, FILE_NAME, (issue) => issues.push(issue));
  return { file, issues, value: await file.load(decodeNames) };
}

function saveAndFlush(file, data) {
  file.save(() => data);
  return file.flush();
}

/** Stops changing files after `remainingStepCount` steps. A write and a move are two steps each, as on iOS. */
class KillableFiles extends FakeFiles {
  remainingStepCount = Infinity;

  consumeStep() {
    this.remainingStepCount -= 1;
    if (this.remainingStepCount < 0) throw new Error('killed');
  }

  async writeText(fileName, text) {
    this.consumeStep();
    await super.writeText(fileName, text.slice(0, -1));
    this.consumeStep();
    await super.writeText(fileName, text);
  }

  async moveFile(sourceName, destinationName) {
    await this.deleteFile(destinationName);
    this.consumeStep();
    await super.moveFile(sourceName, destinationName);
  }

  async deleteFile(fileName) {
    this.consumeStep();
    await super.deleteFile(fileName);
  }
}

beforeEach(() => jest.useFakeTimers());

test('an absent file loads as null without an issue', async () => {
  expect(await openFile(new FakeFiles())).toMatchObject({ value: null, issues: [] });
});

describe('saving', () => {
  test('leaves one file with the version and the data', async () => {
    const files = new FakeFiles();
    const { file } = await openFile(files);

    await saveAndFlush(file, ['first']);

    expect(Object.fromEntries(files.contents)).toEqual({ [FILE_NAME]: '{"version":1,"data":["first"]}' });
  });

  test('coalesces a 2 s drag at 60 Hz into a few writes that end with the last value', async () => {
    const files = new FakeFiles();
    const writeText = jest.spyOn(files, 'writeText');
    const { file } = await openFile(files);

    for (const index of range(0, 120)) {
      file.save(() => [`value ${index}`]);
      await jest.advanceTimersByTimeAsync(1000 / 60);
    }
    await jest.runAllTimersAsync();

    expect(writeText.mock.calls.length).toBeLessThanOrEqual(6);
    expect((await openFile(files)).value).toEqual(['value 119']);
  });

  test('a slow write does not overwrite a later one', async () => {
    const files = new FakeFiles();
    jest.spyOn(files, 'writeText').mockImplementationOnce(async (fileName, text) => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      files.contents.set(fileName, text);
    });
    const { file } = await openFile(files);
    file.save(() => ['slow']);
    await jest.advanceTimersByTimeAsync(1000);

    file.save(() => ['later']);
    await jest.runAllTimersAsync();

    expect((await openFile(files)).value).toEqual(['later']);
  });

  test('consecutive failed writes are reported once', async () => {
    const files = new FakeFiles();
    const { file, issues } = await openFile(files);
    files.writeError = new Error('disk full');

    await saveAndFlush(file, ['first']);
    await saveAndFlush(file, ['second']);

    expect(issues).toEqual([{ kind: 'writeFailed', fileName: FILE_NAME }]);
  });

  test.each([
    [true, null],
    [false, new Error('disk full')],
  ])('flush resolves to %s when the write error is %s', async (expectedResult, writeError) => {
    const files = new FakeFiles();
    const { file } = await openFile(files);
    files.writeError = writeError;

    expect(await saveAndFlush(file, ['first'])).toBe(expectedResult);
  });

  test('flush retries a failed write', async () => {
    const files = new FakeFiles();
    const { file } = await openFile(files);
    files.writeError = new Error('disk full');
    await saveAndFlush(file, ['first']);
    files.writeError = null;

    await file.flush();

    expect((await openFile(files)).value).toEqual(['first']);
  });

  const stepCountPairs = range(0, 5).flatMap((first) => range(0, 7).map((second) => [first, second]));

  test.each(stepCountPairs)(
    'kills after %d and then %d steps each leave the old or the new data',
    async (...counts) => {
      const files = new KillableFiles({ [FILE_NAME]: serializeFile(['initial']) });

      for (const [index, stepCount] of counts.entries()) {
        const { file, value: oldValue } = await openFile(files);
        const newValue = [`save ${index}`];
        files.remainingStepCount = stepCount;
        await saveAndFlush(file, newValue);

        const { value, issues } = await openFile(files);
        expect([oldValue, newValue]).toContainEqual(value);
        expect(issues).toEqual([]);
      }
    },
  );
});

describe.each([
  ['a truncated file', '{"version":1,"data":["fir', 'unreadable'],
  ['an empty file', '', 'unreadable'],
  ['a file without a version', '["first"]', 'unreadable'],
  ['a file whose data has the wrong type', serializeFile({}), 'unreadable'],
  ['a file from a newer version', serializeFile(['first'], 2), 'newerVersion'],
])('%s', (_, text, kind) => {
  test(`loads as null and is reported as ${kind}`, async () => {
    const files = new FakeFiles({ [FILE_NAME]: text });

    expect(await openFile(files)).toMatchObject({ value: null, issues: [{ kind, fileName: FILE_NAME }] });
  });

  test('is not overwritten by a save', async () => {
    const files = new FakeFiles({ [FILE_NAME]: text });

    await saveAndFlush((await openFile(files)).file, ['new']);

    expect(files.contents.get(FILE_NAME)).toBe(text);
  });

  test('does not prevent a later save from persisting', async () => {
    const files = new FakeFiles({ [FILE_NAME]: text });

    await saveAndFlush((await openFile(files)).file, ['new']);

    expect(await openFile(files)).toMatchObject({ value: ['new'], issues: [] });
  });
});

describe('a read error', () => {
  async function openFileWithReadError() {
    const files = new KillableFiles({ [FILE_NAME]: serializeFile(['old']) });
    files.readError = new Error('file is protected');
    const { file, issues } = await openFile(files);
    files.readError = null;
    return { files, file, issues };
  }

  test('is reported as unreadable', async () => {
    const { issues } = await openFileWithReadError();

    expect(issues).toEqual([{ kind: 'unreadable', fileName: FILE_NAME }]);
  });

  test.each(range(0, 7))('loses no record once it clears, with a kill after %d steps of the merge', async (count) => {
    const { files, file } = await openFileWithReadError();
    await saveAndFlush(file, ['new']);

    files.remainingStepCount = count;
    await openFile(files);

    expect((await openFile(files)).value).toEqual(['old', 'new']);
  });

  test('does not restore a record that is deleted after the merge', async () => {
    const { files, file } = await openFileWithReadError();
    await saveAndFlush(file, ['new']);

    await saveAndFlush((await openFile(files)).file, ['old']);

    expect((await openFile(files)).value).toEqual(['old']);
  });
});

describe('a file with an invalid record', () => {
  const text = serializeFile(['first', 42, 'last']);

  test('loads the other records and is reported', async () => {
    expect(await openFile(new FakeFiles({ [FILE_NAME]: text }))).toMatchObject({
      value: ['first', 'last'],
      issues: [{ kind: 'invalidRecords', fileName: FILE_NAME }],
    });
  });

  test('is copied to a new backup before the next save', async () => {
    const files = new FakeFiles({ [FILE_NAME]: text, 'names.json.invalid-1': 'earlier backup' });

    await saveAndFlush((await openFile(files)).file, ['first']);

    expect(Object.fromEntries(files.contents)).toEqual({
      [FILE_NAME]: serializeFile(['first']),
      'names.json.invalid-1': 'earlier backup',
      'names.json.invalid-2': text,
    });
  });
});
