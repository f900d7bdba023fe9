import { z } from 'zod';

export const sizeSchema = z.object({ width: z.int().positive(), height: z.int().positive() });
