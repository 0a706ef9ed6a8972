import { z } from 'zod';

import { createTextSchema } from '@/infrastructure/forms/field-schemas';

export const profileSchema = z.object({
  displayName: createTextSchema({ minLength: 1, maxLength: 60 }),
  company: createTextSchema({ maxLength: 80 }),
});
