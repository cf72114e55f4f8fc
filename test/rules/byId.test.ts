import { byId } from "@/lib/rules/byId";

describe("byId", () => {
  const items = [{ id: "box" }, { id: "surge" }];

  it("returns the item with the id", () => {
    expect(byId(items, "surge")).toBe(items[1]);
  });

  it("throws an error that names an unknown id", () => {
    expect(() => byId(items, "square")).toThrow('"square"');
  });
});
