import { z } from 'zod';

import { MAX_NAME_CODE_POINTS } from '@/link/constants';

import { createNameSchema } from './nameSchema';

export const renameFormSchema = z.object({ name: createNameSchema(MAX_NAME_CODE_POINTS) });
