import laterParts from "../../navigation/laterParts";
import { ROUTES } from "../../navigation/routes";

test("every route has its screen", () => {
  expect(ROUTES.filter(({ name }) => !laterParts[name])).toEqual([]);
});
