import { readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { LICENCES } from './licences';

test('lists each dependency under the licence that its package states', () => {
  const listedPackages = LICENCES.flatMap(({ spdxId, works }) =>
    works.filter(work => !work.includes(', by ')).map(name => [name, spdxId]),
  );
  const installedPackages = Object.keys(dependencies).map(name => [
    name,
    JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'))
      .license,
  ]);
  expect(Object.fromEntries(listedPackages)).toEqual(
    Object.fromEntries(installedPackages),
  );
});
