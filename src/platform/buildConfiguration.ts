import { object, string, ValidationError } from 'yup';
import type { AppConfiguration } from '../contexts/platformAdapters';
import { moment } from '../domain/time/zonedMoment';

export interface BuildTarget {
  platform: 'ios' | 'android';
  isRelease: boolean;
}

export interface BuildConfiguration extends Omit<
  AppConfiguration,
  'appVersion'
> {
  hasMapsKey: boolean;
}

/** The entries of .env. */
export type EnvironmentValues = Record<string, string | undefined>;

const mapsKeyNamesByPlatform = {
  ios: 'GOOGLE_MAPS_API_KEY_IOS',
  android: 'GOOGLE_MAPS_API_KEY_ANDROID',
};

const requiredText = string().trim().required('${path} is missing');

const timeZone = requiredText.test(
  'timeZone',
  '${path} must be an IANA time zone, but is "${value}"',
  name => !name || moment.tz.zone(name) !== null,
);

function createBaseUrlSchema(schemes: string[]) {
  return requiredText.matches(
    new RegExp(`^(${schemes.join('|')})://[^\\s/?#]+[^\\s?#]*$`),
    {
      excludeEmptyString: true,
      message: ({ path, value }) =>
        `${path} must be an ${schemes.join(' or ')} URL without a query, but is "${value}"`,
    },
  );
}

/**
 * The one rule for .env, applied by the release builds and at app startup.
 * Throws an error whose message has one line per invalid value.
 */
export function parseBuildConfiguration(
  values: EnvironmentValues,
  { platform, isRelease }: BuildTarget,
): BuildConfiguration {
  const mapsKeyName = mapsKeyNamesByPlatform[platform];
  const baseUrl = createBaseUrlSchema(
    isRelease ? ['https'] : ['http', 'https'],
  );
  const schema = object({
    OPERATOR_FEED_URL: baseUrl,
    SOCIAL_FEED_URL: baseUrl,
    OPERATOR_NAME: requiredText,
    OPERATOR_TIME_ZONE: timeZone,
    mapsKey: (isRelease ? requiredText : string().trim()).label(mapsKeyName),
  });

  try {
    const parsed = schema.validateSync(
      { ...values, mapsKey: values[mapsKeyName] },
      { abortEarly: false },
    );
    return {
      operatorFeedUrl: parsed.OPERATOR_FEED_URL,
      socialFeedUrl: parsed.SOCIAL_FEED_URL,
      operatorName: parsed.OPERATOR_NAME,
      timeZone: parsed.OPERATOR_TIME_ZONE,
      hasMapsKey: Boolean(parsed.mapsKey),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    throw new Error(error.errors.map(text => `.env: ${text}`).join('\n'));
  }
}
