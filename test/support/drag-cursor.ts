import { act } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { flushUpdates } from "./render-app";

/** Drags the chart cursor that is nearest to `fromPixel`. */
export async function dragCursor(fromPixel: number, toPixel: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("cursor-pan"), [
      { state: State.BEGAN, x: fromPixel },
      { state: State.ACTIVE, x: fromPixel },
      { state: State.ACTIVE, x: toPixel },
      { state: State.END, x: toPixel },
    ]),
  );
  await flushUpdates();
}
