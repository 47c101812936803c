test("the font has the icons that the app names, and not the rest", () => {
  const names = Object.keys(require("../../../assets/generated/icons.json"));
  expect(names).toEqual(expect.arrayContaining(["compass", "heart", "heart-outline"]));
  expect(names).not.toContain("hippo");
});
