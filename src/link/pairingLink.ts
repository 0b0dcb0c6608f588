import { z } from 'zod';

import { isDottedQuad, isPublicAddress } from './addresses';
import { MAX_PORT, MIN_PORT, WEBSOCKET_PORT_OFFSET } from './constants';

const MAX_PARAMETER_LENGTH = 255;

export interface PairingRequest {
  host: string;
  port: number;
  computerName: string;
  computerId: string;
  pairingCode: string;
}

const textSchema = z.string().trim().min(1).max(MAX_PARAMETER_LENGTH);

const parametersSchema = z.object({
  // Any web page can open an app link, so a link must not direct poses to the internet.
  host: z.string().refine((host) => isDottedQuad(host) && !isPublicAddress(host)),
  port: z
    .string()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(
      z
        .int()
        .min(MIN_PORT)
        .max(MAX_PORT - WEBSOCKET_PORT_OFFSET),
    ),
  name: textSchema,
  computerId: textSchema,
  code: textSchema,
});

/** Validates the decoded query of the link in the add-on's QR code. Returns null when it is invalid. */
export function parsePairingParameters(
  parameters: Record<string, string | string[] | undefined>,
): PairingRequest | null {
  const result = parametersSchema.safeParse(parameters);
  if (!result.success) return null;
  const { host, port, name, computerId, code } = result.data;
  return { host, port, computerName: name, computerId, pairingCode: code };
}
