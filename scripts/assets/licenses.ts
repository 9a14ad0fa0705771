import { readdirSync, readFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { format } from "prettier";
import { dependencies } from "../../package.json";
import { exportProductionBundles } from "../support/production-bundles";
import { PROJECT_ROOT } from "../support/project";

const PACKAGE_DIRECTORY_PATTERN = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/.][^/]*/;
const LICENSE_FILE_PATTERN = /^licen[cs]e([.-].*)?$/i;
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright (\(c\)|©|\d{4}).*$/gim;

const FONTS = [
  { name: "Inter", packageName: "@expo-google-fonts/inter" },
  { name: "DM Mono", packageName: "@expo-google-fonts/dm-mono" },
];

/** For packages that ship no license file: a package that ships the same standard text. */
const STANDARD_TEXT_DIRECTORIES: Partial<Record<string, string>> = {
  MIT: "node_modules/react",
  "Apache-2.0": "node_modules/typescript",
};

interface Notice {
  name: string;
  version: string;
  license: string;
  /** Empty if the license file has no copyright line. */
  copyright: string;
  /** Without the copyright lines. Empty if the package ships no license file. */
  text: string;
}

/** Joins hard-wrapped lines, so equal licenses compare equal and the text reflows on a phone. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).join("\n\n");
}

function readNotice(packageDirectory: string, licenseFilePattern: RegExp): Notice {
  const directory = path.join(PROJECT_ROOT, packageDirectory);
  const { name, version, license } = JSON.parse(
    readFileSync(path.join(directory, "package.json"), "utf8"),
  );
  const fileName = readdirSync(directory).find((entry) => licenseFilePattern.test(entry));
  const fileText = fileName ? readFileSync(path.join(directory, fileName), "utf8") : "";
  const copyrightLines = fileText.match(COPYRIGHT_LINE_PATTERN) ?? [];
  return {
    name,
    version,
    license,
    copyright: copyrightLines.map((line) => line.trim()).join("\n"),
    text: unwrapParagraphs(fileText.replace(COPYRIGHT_LINE_PATTERN, "")),
  };
}

function readPackageNotice(packageDirectory: string): Notice {
  const notice = readNotice(packageDirectory, LICENSE_FILE_PATTERN);
  if (notice.text) return notice;
  const textDirectory = STANDARD_TEXT_DIRECTORIES[notice.license];
  if (!textDirectory) throw new Error(`No text for license ${notice.license} of ${notice.name}`);
  return { ...notice, text: readNotice(textDirectory, LICENSE_FILE_PATTERN).text };
}

/** Returns the direct dependencies and every package with code in a release bundle. */
async function listPackageDirectories(): Promise<string[]> {
  const bundledDirectories = (await exportProductionBundles())
    .flatMap(({ modulePaths }) => modulePaths)
    .flatMap((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? []);
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  return [...new Set([...directDirectories, ...bundledDirectories])];
}

export async function writeLicenses(outputPath: string): Promise<void> {
  const fontNotices = FONTS.map(({ name, packageName }) => ({
    ...readNotice(`node_modules/${packageName}`, /^LICENSE_FONT$/),
    name,
    license: "OFL-1.1",
  }));
  const packageNotices = (await listPackageDirectories())
    .map(readPackageNotice)
    .sort((first, second) => first.name.localeCompare(second.name, "en"));
  // A package that is installed in several versions is listed once.
  const noticesByName = new Map(packageNotices.map((notice) => [notice.name, notice]));
  const notices = [...fontNotices, ...noticesByName.values()];

  const texts = [...new Set(notices.map(({ text }) => text))];
  const packages = notices.map(({ text, ...notice }) => ({
    ...notice,
    textIndex: texts.indexOf(text),
  }));
  await writeFile(
    outputPath,
    await format(JSON.stringify({ packages, texts }), { parser: "json", printWidth: 100 }),
  );
}
