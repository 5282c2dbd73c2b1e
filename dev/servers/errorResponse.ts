import type {components} from '@api/schema.generated';

const ERROR_CODES = {
  400: 'invalid_request',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'provider_error',
};

/** Builds an error as the API sends it. */
export function createErrorResponse(
  status: keyof typeof ERROR_CODES,
  message: string,
): Response {
  const body: components['schemas']['ErrorResponse'] = {
    code: ERROR_CODES[status],
    message,
  };
  // React Native has no `Response.json()`.
  return new Response(JSON.stringify(body), {
    status,
    headers: {'Content-Type': 'application/json'},
  });
}
