// Each list is in the order to try: Edge also says "Chrome", and Android also says "Linux".
const BROWSERS = ['Edg', 'Firefox', 'Chrome', 'Safari'];
const SYSTEMS = ['Android', 'iPhone', 'iPad', 'Windows', 'Mac', 'Linux'];

export function describeDevice(): string | undefined {
  const find = (names: string[]) => names.find((name) => navigator.userAgent.includes(name));
  const parts = [find(BROWSERS)?.replace('Edg', 'Edge'), find(SYSTEMS)].filter(Boolean);
  return parts.join(', ') || undefined;
}
