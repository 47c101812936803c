export default {
  dialect: "postgresql",
  schema: "./app/models",
  out: "./migrations",
  casing: "snake_case",
};
