/** The origin that this bundle was built to call. */
export function builtServerUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s origin, and build the app again.');
  return url.replace(/(\/api\/v1)?\/*$/, '');
}
