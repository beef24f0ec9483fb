export const NOT_FOUND = -1;

/**
 * Finds where an id is in a list, by binary search. A Map would take several times the memory,
 * and cannot hold the nodes of a large extract.
 */
export function indexIds(ids: Float64Array): (id: number) => number {
  const order = new Uint32Array(ids.length).map((_, index) => index);
  const isSorted = ids.every((id, index) => index === 0 || ids[index - 1] <= id);
  if (!isSorted) order.sort((a, b) => ids[a] - ids[b]);
  const sorted = isSorted ? ids : ids.map((_, at) => ids[order[at]]);

  return (id) => {
    let low = 0;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (sorted[middle] < id) low = middle + 1;
      else high = middle;
    }
    return sorted[low] === id ? order[low] : NOT_FOUND;
  };
}
