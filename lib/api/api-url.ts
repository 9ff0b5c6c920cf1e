import { string } from 'yup';

/** Returns `value` without a trailing slash, or throws an error that names the variable. */
export function parseApiUrl(
  value: string | undefined,
  { requiresHttps }: { requiresHttps: boolean },
): string {
  const pattern = requiresHttps
    ? /^https:\/\/[^\s/?#]+[^\s?#]*$/i
    : /^https?:\/\/[^\s/?#]+[^\s?#]*$/i;
  const expectation = requiresHttps ? 'an https:// URL in a release build' : 'an HTTP(S) URL';
  return string()
    .trim()
    .required("EXPO_PUBLIC_API_URL is not set. Set it to the plan server's URL.")
    .matches(pattern, {
      message: `EXPO_PUBLIC_API_URL must be ${expectation}, with no query, but is "\${value}".`,
      excludeEmptyString: true,
    })
    .validateSync(value)
    .replace(/\/+$/, '');
}
