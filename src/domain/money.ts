export function roundToCents(usd: number): number {
  return Math.round(usd * 100) / 100;
}
