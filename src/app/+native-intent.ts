/**
 * Converts an app link to a route. Given a URL with a scheme, the router decodes the query before it splits it,
 * which corrupts a pairing link whose computer name contains `&`, `#` or `+`.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^phonemotiontracker:\/\/pair\?/, '/pair?');
}
