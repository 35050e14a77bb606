/** Caches by options, because creating an Intl formatter is slow on a phone. */
export function cacheByOptions<Options, Format>(
  createFormat: (options: Options) => Format
): (options: Options) => Format {
  const formatsByKey = new Map<string, Format>();
  return options => {
    const key = JSON.stringify(options);
    const format = formatsByKey.get(key) ?? createFormat(options);
    formatsByKey.set(key, format);
    return format;
  };
}
