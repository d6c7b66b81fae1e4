import { Platform } from 'react-native';
import * as z from 'zod/mini';

import { UNITS } from '@/domain/schemas';

import { AD_BEHAVIORS } from './fakes/FakeAdService';
import { MICROPHONE_BEHAVIORS } from './fakes/FakeMicrophoneService';

const optionsSchema = z.object({
  data: z._default(
    z.enum(['season', 'empty', 'large', 'longText', 'damaged', 'newerVersion']),
    'season',
  ),
  unit: z._default(z.enum(UNITS), 'lbs'),
  ads: z.optional(z.enum(AD_BEHAVIORS)),
  microphone: z.optional(z.enum(MICROPHONE_BEHAVIORS)),
  permissions: z.optional(z.literal('denied')),
  storage: z.optional(z.enum(['failing', 'slow', 'stalled'])),
});

export type DevOptions = z.infer<typeof optionsSchema>;

/** Reads a query string: the preview's own, or else `EXPO_PUBLIC_DEV_OPTIONS`. */
export function readDevOptions(): DevOptions {
  const previewQuery = Platform.OS === 'web' ? window.location.search : '';
  const query = new URLSearchParams(previewQuery || process.env.EXPO_PUBLIC_DEV_OPTIONS);
  return optionsSchema.parse(Object.fromEntries(query));
}
