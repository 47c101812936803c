// Search runs at every keystroke, and its queries take longer to plan than to run.

/** A parameter whose value the planner cannot see, so that it keeps one plan for all values. */
export const parameter = (number, type) => `(select $${number}::${type})`;

/** Makes a function `(ctx, values)` that resolves to the rows of a statement planned only once. */
export const prepared = (name, text) => async (ctx, values) =>
  (await ctx.db.$client.query({ name, text, values })).rows;
