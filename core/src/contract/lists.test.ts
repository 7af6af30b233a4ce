import { expect, test } from 'vitest';
import { z } from 'zod';
import { routes } from './routes';

/** The lists and records at any depth of a JSON Schema. */
function listsIn(schema) {
  if (typeof schema !== 'object' || schema === null) return [];
  const isList = schema.type === 'array' || 'propertyNames' in schema;
  return [...(isList ? [schema] : []), ...Object.values(schema).flatMap(listsIn)];
}

test('every list in a request is refused for its length before any item is checked', () => {
  const items = Array(20_000).fill(null);
  const checked = [];
  for (const { body } of Object.values(routes)) {
    for (const [name, field] of Object.entries(body?.shape ?? {})) {
      for (const { type } of listsIn(z.toJSONSchema(field, { io: 'input' }))) {
        const { error } = field.safeParse(type === 'array' ? items : { ...items });
        expect(error.issues.length, `Wrap ${name} in bounded()`).toBe(1);
        expect(error.issues[0].message, name).toMatch(/at most/i);
        checked.push(name);
      }
    }
  }
  expect(checked).toEqual(expect.arrayContaining(['trainingDays', 'contactHashes', 'diagnostics']));
});
