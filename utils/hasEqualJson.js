export function hasEqualJson(left, right) {
  return JSON.stringify(left) === JSON.stringify(right);
}
