import * as v from 'valibot';

function requirePattern(
  pattern: RegExp,
  message: string,
): v.GenericSchema<string> {
  return v.pipe(v.string(), v.regex(pattern, message));
}

const releaseConfigSchema = v.strictObject({
  apiBaseUrl: requirePattern(
    /^https:\/\/\S*[^\s/]$/,
    'must be an https URL without a trailing slash',
  ),
  linkHost: requirePattern(
    /^([a-z0-9-]+\.)+[a-z0-9-]+$/,
    'must be a lowercase domain name without a scheme or path',
  ),
  proProductId: requirePattern(
    /^[a-z0-9][a-z0-9._]*$/,
    'must contain only lowercase letters, digits, periods and underscores',
  ),
  sentryDsn: requirePattern(
    /^(https:\/\/\w+@\S+\/\d+)?$/,
    'must be empty or a Sentry DSN',
  ),
});

export function findReleaseConfigErrors(config: unknown): string[] {
  const issues = v.safeParse(releaseConfigSchema, config).issues ?? [];
  return issues.map(issue => `${v.getDotPath(issue)} ${issue.message}`);
}
