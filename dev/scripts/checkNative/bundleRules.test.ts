import { checkBundleSources, checkBytecodeSize } from './bundleRules';

const checkSources = (...sources: string[]) =>
  checkBundleSources(sources, '/app');

test('accepts a dev directory inside a dependency', () => {
  expect(checkSources('/app/index.js', '/app/node_modules/a/dev/b.js')).toBe(
    '2 modules, none from dev/',
  );
});

test.each(['dev/fakes/fakePhone.ts', 'src/domain/getItem.test.ts'])(
  'rejects a bundle that contains %s',
  filePath => {
    expect(() => checkSources('/app/index.js', `/app/${filePath}`)).toThrow(
      `The bundle contains ${filePath}`,
    );
  },
);

test('rejects a source map whose paths do not resolve to the project', () => {
  expect(() => checkSources('/elsewhere/index.js')).toThrow('lacks index.js');
});

test('accepts bytecode of exactly 6 MB', () => {
  expect(checkBytecodeSize(6_000_000)).toBe('bytecode is 6.00 MB (limit 6 MB)');
});

test('rejects bytecode over 6 MB', () => {
  expect(() => checkBytecodeSize(6_000_001)).toThrow('limit 6 MB');
});
