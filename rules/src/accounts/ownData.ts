import { object } from 'yup';

import { choice, slug } from '../input/fields';

export const deletionQuerySchema = object({
  /** Whether posts, comments and sent messages go too. */
  eraseWords: choice(['true', 'false']).optional(),
});

export const endedTokenSchema = object({ token: slug() });

/** What a download will hold, beside its text. */
export type DownloadSize = { photos: number; bytes: number };

export type Operator = { contactEmail: string };
