import app from "../package.json";
import licences from "./licences.json";

test("the licences screen lists every library of the app", () => {
  const libraries = Object.keys(app.dependencies).filter((name) => name !== "@twinleaf/core");
  expect(Object.keys(licences)).toEqual(libraries);
});
