import { validEnvironmentValues } from '../../dev/testing/nativeModules';
import {
  parseBuildConfiguration,
  type EnvironmentValues,
} from './buildConfiguration';

const parseRelease = (changes: EnvironmentValues) =>
  parseBuildConfiguration(
    { ...validEnvironmentValues, ...changes },
    { platform: 'ios', isRelease: true },
  );

const parseDebug = (changes: EnvironmentValues) =>
  parseBuildConfiguration(
    { ...validEnvironmentValues, ...changes },
    { platform: 'android', isRelease: false },
  );

test('returns the configuration for valid values', () => {
  expect(parseRelease({})).toEqual({
    operatorFeedUrl: 'https://feeds.example.com/operator',
    socialFeedUrl: 'https://feeds.example.com/social',
    operatorName: 'Test Coaches',
    timeZone: 'Europe/London',
    hasMapsKey: true,
  });
});

test.each([
  'OPERATOR_FEED_URL',
  'SOCIAL_FEED_URL',
  'OPERATOR_NAME',
  'OPERATOR_TIME_ZONE',
  'GOOGLE_MAPS_API_KEY_IOS',
])('names %s when it is blank in a release build', name => {
  expect(() => parseRelease({ [name]: ' ' })).toThrow(
    new Error(`.env: ${name} is missing`),
  );
});

test('reports each invalid value on its own line', () => {
  expect(() =>
    parseRelease({ SOCIAL_FEED_URL: undefined, OPERATOR_NAME: undefined }),
  ).toThrow('.env: SOCIAL_FEED_URL is missing\n.env: OPERATOR_NAME is missing');
});

test('rejects an unknown time zone', () => {
  expect(() => parseDebug({ OPERATOR_TIME_ZONE: 'Europe/Perth' })).toThrow(
    'OPERATOR_TIME_ZONE must be an IANA time zone, but is "Europe/Perth"',
  );
});

test.each([
  'http://example.com',
  'example.com',
  'https://',
  'https://example.com/v1?key=1',
  'https://example.com # production',
])('rejects the feed URL %s in a release build', url => {
  expect(() => parseRelease({ OPERATOR_FEED_URL: url })).toThrow(
    `OPERATOR_FEED_URL must be an https URL without a query, but is "${url}"`,
  );
});

test('accepts an http feed URL in a debug build', () => {
  const configuration = parseDebug({ SOCIAL_FEED_URL: 'http://localhost:80' });
  expect(configuration.socialFeedUrl).toBe('http://localhost:80');
});

test('accepts a debug build without a Maps key', () => {
  const configuration = parseDebug({ GOOGLE_MAPS_API_KEY_ANDROID: '' });
  expect(configuration.hasMapsKey).toBe(false);
});

test('does not require the Maps key of the other platform', () => {
  const configuration = parseRelease({ GOOGLE_MAPS_API_KEY_ANDROID: '' });
  expect(configuration.hasMapsKey).toBe(true);
});
