export type ApiErrorKind =
  | 'unreachable'
  | 'timeout'
  | 'notFound'
  | 'rateLimited'
  | 'invalidRequest'
  | 'server';

const ERROR_KINDS_BY_STATUS: Record<number, ApiErrorKind> = {
  400: 'invalidRequest',
  404: 'notFound',
  413: 'invalidRequest',
  429: 'rateLimited',
  504: 'timeout',
};

/** The message never holds the URL, whose query names a ticker. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind) {
    super(`API request failed with kind=${kind}`);
    this.name = 'ApiError';
    this.kind = kind;
  }
}

export function createStatusError(status: number): ApiError {
  return new ApiError(ERROR_KINDS_BY_STATUS[status] ?? 'server');
}

export function getErrorKind(error: unknown): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'server';
}
