/** Formats lines as `2 × Bratwurst, 1 × Fries`. */
export function formatQuantities(lines: { name: string; qty: number }[]): string {
  return lines.map(({ name, qty }) => `${Math.abs(qty)} × ${name}`).join(', ');
}
