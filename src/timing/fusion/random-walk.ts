/** Values observed at fixed times are a random walk plus independent measurement noise. */
export interface RandomWalkModel {
  /**
   * Returns the steps from each prediction to the next value, scaled to unit variance. They are
   * independent, so ordinary least squares on them is the generalized fit. A constant offset drops out.
   */
  whiten(values: readonly number[]): number[];
  /** Returns the best estimate of the walk at each time. */
  smooth(values: readonly number[]): number[];
}

export interface Observation {
  timeMs: number;
  sigma: number;
  /** The walk's variance per second since the previous observation. */
  rate: number;
}

/** A scalar Kalman filter and Rauch-Tung-Striebel smoother. */
export function createRandomWalkModel([first, ...later]: readonly Observation[]): RandomWalkModel {
  let [variance, previousMs] = [first.sigma ** 2, first.timeMs];
  const steps = later.map(({ timeMs, sigma, rate }) => {
    const predictedVariance = variance + (rate * (timeMs - previousMs)) / 1000;
    const innovationVariance = predictedVariance + sigma ** 2;
    const step = {
      filterGain: predictedVariance / innovationVariance,
      smootherGain: variance / predictedVariance,
      innovationSigma: Math.sqrt(innovationVariance),
    };
    variance = predictedVariance * (1 - step.filterGain);
    previousMs = timeMs;
    return step;
  });

  function filterValues(values: readonly number[]): number[] {
    const states = [values[0]];
    steps.forEach(({ filterGain }, index) => {
      states.push(states[index] + filterGain * (values[index + 1] - states[index]));
    });
    return states;
  }

  return {
    whiten(values) {
      const states = filterValues(values);
      return steps.map((step, index) => (values[index + 1] - states[index]) / step.innovationSigma);
    },
    smooth(values) {
      const states = filterValues(values);
      for (let index = steps.length - 1; index >= 0; index -= 1) {
        states[index] += steps[index].smootherGain * (states[index + 1] - states[index]);
      }
      return states;
    },
  };
}
