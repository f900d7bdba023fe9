import { customAlphabet } from 'nanoid/non-secure';
import { z } from 'zod';

/** Ids name directories, so they are lowercase and contain no path syntax. */
export const idSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

export const createId: () => string = customAlphabet('abcdefghijklmnopqrstuvwxyz0123456789', 16);
