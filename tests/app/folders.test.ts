import { readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

const folderOf = (path: string) => /^[^/]+\/[^/]+(?=\/)/.exec(path)?.[0];

const pathOf = (specifier: string, from: string) =>
  specifier.startsWith('.')
    ? posix.join(posix.dirname(from), specifier)
    : specifier.replace(/^@\//, '').replace(/^@shared\//, 'shared/');

test('no folders of the product import each other, directly or through others', () => {
  const imported = new Map<string, Set<string>>();
  for (const top of ['app', 'components', 'lib', 'server', 'shared'])
    for (const name of readdirSync(top, { recursive: true, encoding: 'utf8' })) {
      const file = `${top}/${name}`;
      const folder = folderOf(file);
      if (!folder || !/\.tsx?$/.test(file)) continue;
      const others = ts
        .preProcessFile(readFileSync(file, 'utf8'))
        .importedFiles.map(({ fileName }) => folderOf(pathOf(fileName, file)))
        .filter((other) => other && other !== folder);
      imported.set(folder, new Set([...(imported.get(folder) ?? []), ...others]));
    }

  function leadsBack(start: string) {
    // A set visits what is added to it on the way.
    const reached = new Set(imported.get(start));
    for (const folder of reached) imported.get(folder)?.forEach((next) => reached.add(next));
    return reached.has(start);
  }

  expect(imported.get('server/members')).toContain('server/http');
  expect([...imported.keys()].filter(leadsBack)).toEqual([]);
});
