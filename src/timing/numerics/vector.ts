export type Vector = readonly number[];

export function getDotProduct(first: Vector, second: Vector): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += first[index] * second[index];
  return sum;
}
