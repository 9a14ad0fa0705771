export interface Random {
  getUniform(min: number, max: number): number;
  getNormal(standardDeviation: number): number;
}

const UINT32_COUNT = 2 ** 32;

/** SplitMix32: consecutive seeds give unrelated sequences. */
export function createRandom(seed: number): Random {
  let counter = seed | 0;

  function getUnitValue(): number {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x21f0aaad);
    hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
    return (((hash ^ (hash >>> 15)) >>> 0) + 0.5) / UINT32_COUNT;
  }

  return {
    getUniform: (min, max) => min + getUnitValue() * (max - min),
    getNormal(standardDeviation) {
      // Box-Muller transform.
      const radius = Math.sqrt(-2 * Math.log(getUnitValue()));
      return standardDeviation * radius * Math.sin(2 * Math.PI * getUnitValue());
    },
  };
}
