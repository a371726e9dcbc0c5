// Empty in the web build, which the server itself serves.
const ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

/** The address of a path on our server, such as `/api/media/…`. A full address stays as it is. */
export function serverUrl(path: string): string {
  return path.startsWith('/') ? ORIGIN + path : path;
}
