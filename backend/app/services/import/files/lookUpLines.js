/** At most `count` stretches of a way, with both of its ends so that it still joins others. */
function thinned(refs, count) {
  if (refs.length <= count) return refs;
  return Array.from(
    { length: count + 1 },
    (_, at) => refs[Math.round((at * (refs.length - 1)) / count)],
  );
}

async function lookUpWays(readPass, ids) {
  const refsOfWay = new Map(ids.map((id) => [id, undefined]));
  if (ids.length === 0) return refsOfWay;
  for await (const ways of readPass("way")) {
    for (const { id, refs } of ways) {
      if (refsOfWay.has(id) && refs.length > 0) refsOfWay.set(id, refs);
    }
  }
  return refsOfWay;
}

function indexIn(sorted, value) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return sorted[low] === value ? low : -1;
}

/** Resolves to a function from a node's id to its [lon, lat]. Typed arrays hold millions cheaply. */
async function lookUpNodes(readPass, wantedIds) {
  const ids = Float64Array.from(wantedIds.filter(Number.isFinite)).sort();
  const [lons, lats] = [0, 1].map(() => new Float64Array(ids.length).fill(NaN));
  for await (const nodes of ids.length > 0 ? readPass("node") : []) {
    for (const node of nodes) {
      const index = indexIn(ids, node.id);
      if (index >= 0) [lons[index], lats[index]] = [node.lon ?? NaN, node.lat ?? NaN];
    }
  }
  return (id) => {
    const index = indexIn(ids, id);
    return [lons[index], lats[index]];
  };
}

/**
 * Ways and relations name their parts by id. This reads the file again for those parts alone, and
 * yields `[shape, lines]` for each of `shapes`: `{ refs, members, detail }`, where `detail` is how
 * many stretches of each way are enough. A point that the file lacks is not a number.
 */
export async function* lookUpLines(readPass, shapes) {
  const wayIds = shapes.flatMap(({ members = [] }) =>
    members.filter(({ type }) => type === "way").map(({ ref }) => ref),
  );
  const refsOfWay = await lookUpWays(readPass, wayIds);
  const refsOf = ({ type, ref }) => (type === "node" ? [ref] : (refsOfWay.get(ref) ?? [NaN]));
  const refLists = shapes.map(({ refs, members, detail }) =>
    (members?.map(refsOf) ?? [refs]).map((list) => thinned(list, detail)),
  );
  const positionOf = await lookUpNodes(readPass, refLists.flat(2));
  for (const [index, shape] of shapes.entries()) {
    yield [shape, refLists[index].map((refs) => refs.map(positionOf))];
  }
}
