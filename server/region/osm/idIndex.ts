export const NOT_FOUND = -1;

function isSorted(ids: Float64Array): boolean {
  for (let at = 1; at < ids.length; at++) if (ids[at - 1] > ids[at]) return false;
  return true;
}

function searchSorted(ids: Float64Array): (id: number) => number {
  let last = 0;
  return (id) => {
    // The nodes of a way were mostly drawn, and so numbered, one after another.
    if (ids[last + 1] === id) return ++last;
    let low = 0;
    let high = ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    last = low;
    return ids[low] === id ? low : NOT_FOUND;
  };
}

/**
 * Finds where an id is in a list, by binary search. A Map would take several times the memory,
 * and cannot hold the nodes of a large extract.
 */
export function indexIds(ids: Float64Array): (id: number) => number {
  if (isSorted(ids)) return searchSorted(ids);
  const order = Uint32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b]);
  const search = searchSorted(ids.map((_, at) => ids[order[at]]));
  return (id) => order[search(id)] ?? NOT_FOUND;
}
