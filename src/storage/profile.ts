import { z } from 'zod';

import { TRANSPORT_PREFERENCES } from '@/link/addonLink';
import { MAX_PORT, MIN_PORT } from '@/link/constants';

export const MAX_PROFILE_NAME_LENGTH = 40;

export const profileSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  host: z.ipv4(),
  port: z.int().min(MIN_PORT).max(MAX_PORT),
  transport: z.enum(TRANSPORT_PREFERENCES),
  lastConnectedAt: z.iso.datetime().nullable(),
  addonVersion: z.string().nullable(),
  /** Identifies this phone to the add-on. */
  token: z.string().min(1),
  /** Identifies the computer after its address changes; null until an add-on reports it. */
  computerId: z.string().nullable(),
});

export type ConnectionProfile = z.infer<typeof profileSchema>;

export type ProfileFields = Pick<ConnectionProfile, 'name' | 'host' | 'port' | 'transport'>;
