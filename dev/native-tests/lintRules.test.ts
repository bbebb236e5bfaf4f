import { Linter } from 'eslint';
import eslintConfig from '../../eslint.config';
import { resolvePath } from './projectFiles';

const linter = new Linter({ cwd: resolvePath() });

/** Returns the ids of the `no-restricted-*` rules that `code` violates at `filePath`. */
function listViolations(filePath: string, code: string): string[] {
  const messages = linter.verify(code, eslintConfig, resolvePath(filePath));
  const parseError = messages.find(message => message.ruleId === null);
  if (parseError) {
    throw new Error(parseError.message);
  }
  return messages
    .map(message => String(message.ruleId))
    .filter(ruleId => ruleId.startsWith('no-restricted-'));
}

describe('phone runtime rules', () => {
  test.each([
    'AbortSignal.timeout(1)',
    'AbortSignal.any([])',
    'signal.throwIfAborted()',
    'signal.reason',
    'stops.toSorted()',
    'Object.groupBy([], getKey)',
    'Map.groupBy([], getKey)',
    'Array.fromAsync([])',
    'structuredClone(stop)',
    'new TextDecoder()',
    'Temporal.Now',
    'new Intl.RelativeTimeFormat()',
    'new Intl.PluralRules()',
    'new Intl.ListFormat()',
    'new URL(text)',
    'new URLSearchParams(text)',
    'name.localeCompare(other)',
    'StyleSheet.absoluteFillObject',
    'Buffer.from(text)',
    'window.location',
    'document.title',
    'localStorage.length',
  ])('rejects %s in the app', expression => {
    const code = `export const value = ${expression};`;
    expect(listViolations('src/hooks/example.ts', code)).toHaveLength(1);
  });

  test('allows methods that Hermes has', () => {
    const code = 'export const value = stops.toReversed().at(0);';
    expect(listViolations('src/hooks/example.ts', code)).toEqual([]);
  });

  test('allows Node APIs in dev/', () => {
    const code = 'export const value = new URL(text);';
    expect(listViolations('dev/example.ts', code)).toEqual([]);
  });
});

describe('import direction rules', () => {
  test.each([
    ['index.js', './dev/fakes/fakePhone'],
    ['App.tsx', './src/platform/createDeviceAdapters'],
    ['src/platform/example.ts', '../../dev/fakes/fakePhone'],
    ['src/screens/Stops/Example.tsx', '../../../dev/fakes/fakePhone'],
    ['src/screens/Stops/Example.tsx', '../../platform/deviceLocation'],
    ['src/screens/Stops/Example.tsx', '../../navigators/RootStackNavigator'],
    ['src/screens/Stops/Example.tsx', 'react-native-maps'],
    ['src/components/ui/Example.tsx', '../../screens/screenParams'],
    ['src/hooks/example.ts', '../components/ui/ThemedText'],
    ['src/hooks/example.ts', '@react-native-community/netinfo'],
    ['src/hooks/example.ts', 'lodash'],
    ['src/hooks/example.ts', 'moment-timezone'],
    ['src/api/example.ts', '../hooks/useToday'],
    ['src/persistence/example.ts', 'react-native-mmkv'],
    ['src/domain/time/example.ts', '../../persistence/keyValueStore'],
    ['src/domain/time/example.ts', 'react'],
  ])('rejects in %s an import of %s', (filePath, source) => {
    expect(listViolations(filePath, `import '${source}';`)).toContain(
      'no-restricted-imports',
    );
  });

  test.each([
    ['index.js', './src/platform/createDeviceAdapters'],
    ['src/platform/example.ts', 'react-native-maps'],
    ['src/screens/Stops/Example.tsx', '../../hooks/useToday'],
    ['src/api/example.ts', '../domain/getItem'],
    ['src/domain/example.test.ts', '../../dev/fixtures/buildFeed'],
  ])('allows in %s an import of %s', (filePath, source) => {
    expect(listViolations(filePath, `import '${source}';`)).toEqual([]);
  });
});
