import * as v from 'valibot';

function createPatternSchema(
  pattern: RegExp,
  message: string,
): v.GenericSchema<string> {
  return v.pipe(v.string(), v.regex(pattern, message));
}

const releaseConfigSchema = v.strictObject({
  apiBaseUrl: createPatternSchema(
    /^https:\/\/\S*[^\s/]$/,
    'must be an https URL without a trailing slash',
  ),
  linkHost: createPatternSchema(
    /^([a-z0-9-]+\.)+[a-z0-9-]+$/,
    'must be a lowercase domain name without a scheme or path',
  ),
  proProductId: createPatternSchema(
    /^[a-z0-9][a-z0-9._]*$/,
    'must contain only lowercase letters, digits, periods and underscores',
  ),
  sentryDsn: createPatternSchema(
    /^(https:\/\/\w+@\S+\/\d+)?$/,
    'must be empty or a Sentry DSN',
  ),
});

export function findReleaseConfigErrors(config: unknown): string[] {
  const issues = v.safeParse(releaseConfigSchema, config).issues ?? [];
  return issues.map(issue => `${v.getDotPath(issue)} ${issue.message}`);
}
