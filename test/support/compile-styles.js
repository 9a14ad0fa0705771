// Jest globalSetup: compiles src/global.css to NativeWind's native style data, as Metro does.
const fs = require("node:fs");
const path = require("node:path");

module.exports = async function compileStyles() {
  process.env.NATIVEWIND_OS = "ios";
  const postcss = require("postcss");
  const tailwindcss = require("tailwindcss");
  const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");
  const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
  const inputPath = path.join(__dirname, "../../src/global.css");
  const outputPath = path.join(__dirname, "../../.expo/jest-styles.json");
  const { css } = await postcss([
    tailwindcss(path.join(__dirname, "../../tailwind.config.ts")),
  ]).process(fs.readFileSync(inputPath, "utf8"), { from: inputPath });
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(
    outputPath,
    JSON.stringify(
      cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }),
    ),
  );
};
