// Without this mock, expo-router/testing-library silently replaces react-native-reanimated with {}.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// The Reanimated mock lacks SharedValue.get() on makeMutable(), which the real bottom sheet calls.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  BottomSheetModal: require("./mock-bottom-sheet-modal").MockBottomSheetModal,
}));
