import { parseArgs } from 'node:util';

import { z } from 'zod';

import { TRANSPORT_PREFERENCES } from '@/link/addonLink';
import { DEFAULT_PORT, MAX_PORT, MIN_PORT, WEBSOCKET_PORT_OFFSET } from '@/link/constants';
import { PRESET_IDS } from '@/motion/presets';
import { INTERFACE_ORIENTATIONS } from '@/services/display';
import { DEFAULT_SETTINGS, RECORD_FPS_OPTIONS } from '@/storage/settings';

import { LOOPBACK_HOST } from '../support/loopback';
import { COLUMN_NAMES } from '../support/trajectoryCsv';

const OPTIONS = {
  host: { type: 'string', default: LOOPBACK_HOST },
  port: { type: 'string', default: String(DEFAULT_PORT) },
  transport: { type: 'string', default: 'auto' },
  preset: { type: 'string', default: DEFAULT_SETTINGS.presetId },
  orientation: { type: 'string', default: 'landscape-right' },
  fps: { type: 'string', default: String(DEFAULT_SETTINGS.recordFps) },
  record: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h' },
} as const;

export const USAGE = `Usage: npm run replay -- FILE.csv [options]

Plays a trajectory through the app's stores, motion pipeline and link to a running add-on.
FILE.csv has the columns ${COLUMN_NAMES.join(',')}: camera-to-world in metres, +Y up, looking along -Z.

  --host ADDRESS      IPv4 address of the computer (default: ${OPTIONS.host.default})
  --port NUMBER       port shown in the add-on's panel (default: ${OPTIONS.port.default})
  --transport NAME    ${TRANSPORT_PREFERENCES.join(', ')} (default: ${OPTIONS.transport.default})
  --preset ID         ${PRESET_IDS.join(', ')} (default: ${OPTIONS.preset.default})
  --orientation NAME  ${INTERFACE_ORIENTATIONS.join(', ')} (default: ${OPTIONS.orientation.default})
  --fps NUMBER        ${RECORD_FPS_OPTIONS.join(', ')} (default: ${OPTIONS.fps.default})
  --record            record the trajectory as a take
  -h, --help          show this text`;

const optionsSchema = z.object({
  host: z.ipv4(),
  port: z.coerce
    .number()
    .int()
    .min(MIN_PORT)
    .max(MAX_PORT - WEBSOCKET_PORT_OFFSET),
  transport: z.enum(TRANSPORT_PREFERENCES),
  preset: z.enum(PRESET_IDS),
  orientation: z.enum(INTERFACE_ORIENTATIONS),
  fps: z.coerce.number().pipe(z.literal(RECORD_FPS_OPTIONS)),
  record: z.boolean(),
});

export type ReplayOptions = z.infer<typeof optionsSchema> & { filePath: string };

/** Returns null for `--help`. */
export function parseOptions(args: string[]): ReplayOptions | null {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help) return null;

  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 trajectory file, got ${positionals.length}. See npm run replay -- --help.`);
  }
  const result = optionsSchema.safeParse(values);
  if (result.success) return { ...result.data, filePath };
  const messages = result.error.issues.map(({ path, message }) => {
    const name = path[0] as keyof typeof values;
    return `--${name} ${values[name]}: ${message}`;
  });
  throw new Error(messages.join('\n'));
}
