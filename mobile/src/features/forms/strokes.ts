export interface Point {
  x: number;
  y: number;
}

/** Returns an SVG path that curves through the midpoints of `points`, which rounds the corners between touch samples. */
export function buildStrokePath(points: readonly Point[]): string {
  'worklet';
  const formatPoint = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return points
    .map(({ x, y }, index) => {
      const next = points[index + 1] ?? { x, y };
      const curve = `Q${formatPoint(x, y)} ${formatPoint((x + next.x) / 2, (y + next.y) / 2)}`;
      return index === 0 ? `M${formatPoint(x, y)}${curve}` : curve;
    })
    .join('');
}
