/** A rejection handler for best-effort work whose failure the user cannot act on. */
export function ignoreError(): void {}
