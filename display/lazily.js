let missing = false;

/** Wraps an `import()`. A browser never retries one that failed, so only a reload mends it. */
export function lazily(loading) {
  loading.catch(() => (missing = true));
  return loading;
}

export const isScriptMissing = () => missing;
