/** A Firebase error's code, without the product prefix that some carry. */
export function codeOf(error: unknown): string | undefined {
  const code = (error as {code?: unknown} | null | undefined)?.code;
  return typeof code === 'string' ? code.slice(code.indexOf('/') + 1) : undefined;
}

export const isDenial = (error: unknown): boolean => codeOf(error) === 'permission-denied';
