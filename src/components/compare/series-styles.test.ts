import { assignStyleSlots } from "./series-styles";

test("keeps every slot when the order of the runs changes", () => {
  expect(assignStyleSlots(["b", "a"], ["a", "b", null, null])).toEqual(["a", "b", null, null]);
});

test("keeps the other slots when a run is removed", () => {
  expect(assignStyleSlots(["a", "c"], ["a", "b", "c", null])).toEqual(["a", null, "c", null]);
});

test("gives a new run the first free slot", () => {
  expect(assignStyleSlots(["a", "c", "d"], ["a", null, "c", null])).toEqual(["a", "d", "c", null]);
});
