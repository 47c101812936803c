/** What became of the objects of one sort. `skipped` counts by reason. */
export class Tally {
  added = 0;
  updated = 0;
  unchanged = 0;
  hidden = 0;
  skipped = {};

  add({ added, updated, unchanged }) {
    this.added += added;
    this.updated += updated;
    this.unchanged += unchanged;
  }

  skip(reason, count = 1) {
    if (count > 0) this.skipped[reason] = (this.skipped[reason] ?? 0) + count;
  }
}
