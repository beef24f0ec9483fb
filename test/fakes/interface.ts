jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => "Icon");

jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: async () => true,
  hide: () => undefined,
}));
