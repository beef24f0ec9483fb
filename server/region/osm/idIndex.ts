export const NOT_FOUND = -1;

/**
 * Finds where an id is in a list, by binary search. A Map would take several times the memory,
 * and cannot hold the nodes of a large extract.
 */
export function indexIds(ids: Float64Array): (id: number) => number {
  const order = Uint32Array.from({ length: ids.length }, (_, index) => index);
  const isSorted = ids.every((id, index) => index === 0 || ids[index - 1] <= id);
  if (!isSorted) order.sort((a, b) => ids[a] - ids[b]);

  return (id) => {
    let low = 0;
    let high = order.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[order[middle]] < id) low = middle + 1;
      else high = middle;
    }
    return ids[order[low]] === id ? order[low] : NOT_FOUND;
  };
}
