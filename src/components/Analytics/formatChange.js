/** Returns "+3", "−2" or "0". */
export function formatChange(points) {
  if (points === 0) return '0';
  return points > 0 ? `+${points}` : `−${-points}`;
}
