/** The last of `count` indexes that passes, when all that pass come first. -1 if none does. */
export function lastIndexWhere(count, passes) {
  let low = -1;
  let high = count - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (passes(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}
