/** Returns the API address of a release build. Tokens and documents never travel without TLS. */
export function requireHttpsApiUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL was ${JSON.stringify(apiUrl)} when the app was built, expected an https URL`);
  }
  return apiUrl;
}
