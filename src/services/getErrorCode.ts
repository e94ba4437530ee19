/** The `code` that a native module attaches to a rejection, or an empty string. */
export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}
