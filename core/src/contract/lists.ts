import { z } from 'zod';

function sizeOf(value: unknown): number {
  if (Array.isArray(value)) return value.length;
  return typeof value === 'object' && value !== null ? Object.keys(value).length : 0;
}

/** For every list or record in a request. Zod's own `max` first checks each item, and keeps an error for each. */
export function bounded<Items extends z.ZodArray | z.ZodRecord>(
  items: Items,
  max: number,
  message: string | (() => string),
): z.ZodType<z.output<Items>, z.input<Items>> {
  return z.preprocess(
    (value: z.input<Items>, context) => {
      if (sizeOf(value) > max) context.addIssue(typeof message === 'string' ? message : message());
      return value;
    },
    items.meta({ [items instanceof z.ZodArray ? 'maxItems' : 'maxProperties']: max }) as Items,
  );
}
