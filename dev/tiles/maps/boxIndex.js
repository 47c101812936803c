import Flatbush from "flatbush";

/** Gives a function that finds those of `items` whose box meets a given box. */
export function indexByBox(items, boxOf) {
  if (!items.length) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boxOf(item));
  index.finish();
  return (box) => index.search(...box).map((i) => items[i]);
}
