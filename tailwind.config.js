module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}", "./dev/*.tsx"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: {
        background: "rgb(var(--background) / <alpha-value>)",
        foreground: "rgb(var(--foreground) / <alpha-value>)",
      },
    },
  },
};
