import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { hasAtLeast, map } from 'remeda';

import type { TrackerSample } from '@/services/tracker';

import { createNormalSample, type Trajectory } from './trajectory';

export const COLUMN_NAMES = ['timestamp_s', 'px', 'py', 'pz', 'qx', 'qy', 'qz', 'qw'] as const;
const DELIMITERS = [',', ';', '\t'];
const QUATERNION_LENGTH_TOLERANCE = 0.01;

/** Returns the header's line number and delimiter. Spreadsheets vary the delimiter and put titles above the header. */
function findHeader(text: string): { lineNumber: number; delimiter: string | undefined } {
  const lines = text.toLowerCase().split(/\r\n?|\n/);
  const header = lines.find((line) => COLUMN_NAMES.every((name) => line.includes(name)));
  if (header === undefined) throw new Error(`expected UTF-8 text with the header ${COLUMN_NAMES.join(',')}`);
  return {
    lineNumber: lines.indexOf(header) + 1,
    delimiter: DELIMITERS.find((delimiter) => header.includes(delimiter)),
  };
}

function parseSample(row: Record<string, string>, lineNumber: number, previous?: TrackerSample): TrackerSample {
  const [timestampSeconds, x, y, z, ...rotation] = map(COLUMN_NAMES, (name) => {
    const cell = row[name] ?? '';
    const value = Number(cell.replace(',', '.').replace('−', '-'));
    if (cell === '' || !Number.isFinite(value)) {
      throw new Error(`line ${lineNumber}: ${name} must be a finite number, got "${cell}"`);
    }
    return value;
  });

  if (previous && timestampSeconds <= previous.timestampSeconds) {
    throw new Error(
      `line ${lineNumber}: timestamp_s must be greater than ${previous.timestampSeconds}, got ${timestampSeconds}`,
    );
  }
  const length = Math.hypot(...rotation);
  if (Math.abs(length - 1) > QUATERNION_LENGTH_TOLERANCE) {
    throw new Error(`line ${lineNumber}: the quaternion qx,qy,qz,qw must have length 1, got ${length}`);
  }
  return createNormalSample(timestampSeconds, { position: [x, y, z], rotation });
}

export function parseTrajectory(text: string): Trajectory {
  const { lineNumber, delimiter } = findHeader(text);
  let previousSample: TrackerSample | undefined;
  const samples = parse<TrackerSample, Record<string, string>>(text, {
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: lineNumber,
    columns: (names: string[]) => names.map((name) => name.toLowerCase()),
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record(row, { lines }) {
      previousSample = parseSample(row, lines, previousSample);
      return previousSample;
    },
  });
  if (!hasAtLeast(samples, 2)) throw new Error(`expected at least 2 samples, got ${samples.length}`);
  return samples;
}

export function readTrajectory(filePath: string): Trajectory {
  try {
    return parseTrajectory(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${(error as Error).message}`, { cause: error });
  }
}
