/**
 * Solves `matrix` x = `vector` by Gaussian elimination. `matrix` must be symmetric positive
 * definite, as normal equations are, so no pivoting is needed.
 */
export function solveLinearSystem(
  matrix: readonly number[][],
  vector: readonly number[],
): number[] {
  const size = vector.length;
  const rows = matrix.map((row, index) => [...row, vector[index]]);
  for (let pivot = 0; pivot < size; pivot += 1) {
    for (let row = 0; row < size; row += 1) {
      if (row === pivot) continue;
      const factor = rows[row][pivot] / rows[pivot][pivot];
      for (let column = pivot; column <= size; column += 1) {
        rows[row][column] -= factor * rows[pivot][column];
      }
    }
  }
  return rows.map((row, index) => row[size] / row[index]);
}
