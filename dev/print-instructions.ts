console.log(`
Splitline development entry: simulated drives and sensors, on a database of its own.

  Browser  Open http://localhost:8081 in Chromium, in one tab only.
  Phone    Open the development build and scan the QR code (see docs/development.md).
`);
