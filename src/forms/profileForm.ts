import { z } from 'zod';

import { TRANSPORT_PREFERENCES } from '@/link/addonLink';
import { isPublicAddress } from '@/link/addresses';
import { DEFAULT_PORT, MAX_PORT, MIN_PORT, WEBSOCKET_PORT_OFFSET } from '@/link/constants';
import { MAX_PROFILE_NAME_LENGTH, type ProfileFields } from '@/storage/profile';

import { createNameSchema } from './nameSchema';
import { normalizeNumericText } from './numericText';

/** Captures the scheme, the host and the port of an address such as `ws://192.168.1.20:9001/`. */
const ADDRESS_PATTERN = /^(?:([a-z]+):\/\/)?([^:/]*?)(?: ?: ?(\d+))?[./]?$/i;
const PORT_RANGE_MESSAGE = `Use a port from ${MIN_PORT} to ${MAX_PORT}.`;

const valuesSchema = z.object({
  name: z.string(),
  host: z.string(),
  port: z.string(),
  transport: z.enum(TRANSPORT_PREFERENCES),
});

export type ProfileFormValues = z.infer<typeof valuesSchema>;

/** A field shows only its first issue, so the checks go from general to specific. */
const hostSchema = z
  .string()
  .min(1, 'Enter the IP address shown in Blender’s Phone Camera panel.')
  .regex(/^[\d.]+$/, 'Use only numbers and dots, like 192.168.1.20.')
  .regex(/^\d+(\.\d+){3}$/, 'An IP address has four numbers, like 192.168.1.20.')
  .refine((host) => !/\b0\d/.test(host), 'Remove the leading zero: write 1, not 01.')
  .refine((host) => host.split('.').every((octet) => Number(octet) <= 255), 'Each number must be 255 or less.');

const portSchema = z
  .string()
  .min(1, `Enter a port. The add-on uses ${DEFAULT_PORT} unless you changed it.`)
  .regex(/^\d+$/, `Use only digits, like ${DEFAULT_PORT}.`)
  .transform(Number)
  .refine((port) => port >= MIN_PORT && port <= MAX_PORT, PORT_RANGE_MESSAGE);

/** Cleans `host` and `port`. A port that is part of a pasted address replaces the one in the Port field. */
export function normalizeAddress(values: ProfileFormValues): ProfileFormValues {
  const address = normalizeNumericText(values.host);
  const fieldPort = normalizeNumericText(values.port);
  const [, scheme, host = address, pastedPort = fieldPort] = ADDRESS_PATTERN.exec(address) ?? [];
  const isWebSocketUrlOfFieldPort =
    scheme?.toLowerCase() === 'ws' && Number(pastedPort) === Number(fieldPort) + WEBSOCKET_PORT_OFFSET;
  return { ...values, host, port: isWebSocketUrlOfFieldPort ? fieldPort : pastedPort };
}

export const profileFormSchema = valuesSchema.transform(normalizeAddress).pipe(
  valuesSchema
    .extend({ name: createNameSchema(MAX_PROFILE_NAME_LENGTH), host: hostSchema, port: portSchema })
    .refine(({ port, transport }) => transport === 'udp' || port + WEBSOCKET_PORT_OFFSET <= MAX_PORT, {
      path: ['port'],
      error: `WebSocket also needs the next port up. Use ${MAX_PORT - WEBSOCKET_PORT_OFFSET} or lower, or choose UDP.`,
    }),
);

export function getInitialValues(profile: ProfileFields | null): ProfileFormValues {
  const { name = '', host = '', port = DEFAULT_PORT, transport = 'auto' } = profile ?? {};
  return { name, host, port: String(port), transport };
}

export function getHostWarning(values: ProfileFormValues): string | undefined {
  return isPublicAddress(normalizeAddress(values).host)
    ? 'This is a public address, outside your network. Local ones usually start with 192.168 or 10.'
    : undefined;
}
