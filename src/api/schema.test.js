import { globSync, readFileSync } from 'node:fs';
import openapi from '../../server/openapi.json';

const SCHEMA_REFERENCE = /(?:Schemas|\['schemas'\])\['(\w+)'\]/g;

// No type checker reads the JSDoc, so a schema that the server renames would go unnoticed.
it('refers in JSDoc only to schemas that the API has', () => {
  const names = globSync('src/**/*.{js,jsx}').flatMap((path) =>
    [...readFileSync(path, 'utf8').matchAll(SCHEMA_REFERENCE)].map(([, name]) => name),
  );

  expect(names).toContain('OrderOutput');
  expect(names.filter((name) => !(name in openapi.components.schemas))).toEqual([]);
});
