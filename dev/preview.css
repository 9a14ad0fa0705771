/* Corrections for the browser preview. A phone ignores this file. */

/* html2canvas measures text baselines with an image, which Tailwind's reset makes a block. */
body > div > img {
  display: inline;
}

/* html2canvas cannot load a web font inside SVG, and would fall back to a serif. */
svg text {
  font-family: Inter_400Regular, sans-serif !important;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: white !important;
}
