export const press = (scope, name) => scope.getByRole("button", { name, exact: true }).click();

/** For a button whose name holds more than `words`, such as a row with its value. */
export const pressLike = (scope, words) => scope.getByRole("button", { name: words }).click();
