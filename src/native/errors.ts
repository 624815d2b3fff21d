/** Returns the `code` that a native module attached to its rejection, or '' without one. */
export function getErrorCode(error: unknown): string {
  return (error as { code?: string } | null)?.code ?? '';
}
