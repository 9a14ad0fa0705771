import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { XMLParser } from "fast-xml-parser";
import { LANGUAGES } from "@/i18n/languages";
import { PROJECT_ROOT } from "../support/project";
import { ANDROID_PERMISSIONS } from "./allowlist";
import { compareValues } from "./compare-values";

const LIBRARY_MANIFEST_PATHS = [
  "android/src/main/AndroidManifest.xml",
  "android/src/main/AndroidManifestNew.xml",
  "android/src/release/AndroidManifest.xml",
  "ReactAndroid/src/main/AndroidManifest.xml",
];
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** `$` holds the attributes without their namespace prefix. Every other key is a child tag. */
type XmlElement = { $?: Record<string, string> } & { [tag: string]: XmlElement[] | undefined };

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: "",
  attributesGroupName: "$",
  removeNSPrefix: true,
  isArray: (_tag, _path, _isLeaf, isAttribute) => !isAttribute,
});

async function readRootElement(filePath: string): Promise<XmlElement> {
  const document: Record<string, XmlElement[]> = xmlParser.parse(await readFile(filePath, "utf8"));
  return Object.values(document)[0][0];
}

function listAttributes(parent: XmlElement | undefined, tag: string): Record<string, string>[] {
  return (parent?.[tag] ?? []).map((element) => element.$ ?? {});
}

function listPermissions(manifest: XmlElement): Record<string, string>[] {
  return ["uses-permission", "uses-permission-sdk-23"].flatMap((tag) =>
    listAttributes(manifest, tag),
  );
}

function formatPermission({
  name,
  maxSdkVersion,
  usesPermissionFlags,
}: Record<string, string>): string {
  return [
    name.replace("android.permission.", ""),
    maxSdkVersion && `maxSdkVersion=${maxSdkVersion}`,
    usesPermissionFlags && `usesPermissionFlags=${usesPermissionFlags}`,
  ]
    .filter(Boolean)
    .join(" ");
}

async function readLibraryManifests(): Promise<XmlElement[]> {
  const lockfile = JSON.parse(await readFile(path.join(PROJECT_ROOT, "package-lock.json"), "utf8"));
  const manifestPaths = Object.keys(lockfile.packages)
    .filter((directory) => directory.startsWith("node_modules/"))
    .flatMap((directory) =>
      LIBRARY_MANIFEST_PATHS.map((file) => path.join(PROJECT_ROOT, directory, file)),
    );
  return Promise.all(manifestPaths.filter(existsSync).map(readRootElement));
}

/** Approximates the manifest merger: the app's declaration of a permission overrides a library's. */
async function checkPermissions(manifest: XmlElement): Promise<string[]> {
  const appPermissions = listPermissions(manifest);
  const libraryPermissions = (await readLibraryManifests())
    .flatMap(listPermissions)
    .filter(({ name }) => !appPermissions.some((permission) => permission.name === name));
  const permissions = [...appPermissions, ...libraryPermissions].filter(
    ({ node }) => node !== "remove",
  );
  return compareValues(
    "Android permissions",
    permissions.map(formatPermission),
    ANDROID_PERMISSIONS,
  );
}

async function checkBackupRules(manifest: XmlElement, sourceDirectory: string): Promise<string[]> {
  const [{ allowBackup, dataExtractionRules }] = listAttributes(manifest, "application");
  if (!dataExtractionRules) return ["Android application: missing dataExtractionRules"];
  const rules = await readRootElement(
    path.join(sourceDirectory, "res", `${dataExtractionRules.slice(1)}.xml`),
  );
  return [
    ...compareValues("Android allowBackup", [allowBackup], ["false"]),
    ...["cloud-backup", "device-transfer"].flatMap((tag) => {
      const domains = listAttributes(rules[tag]?.[0], "exclude").map(({ domain }) => domain);
      return compareValues(`Android ${tag} exclusions`, domains, STORAGE_DOMAINS);
    }),
  ];
}

export async function checkAndroidProject(projectDirectory: string): Promise<string[]> {
  const sourceDirectory = path.join(projectDirectory, "app/src/main");
  const manifest = await readRootElement(path.join(sourceDirectory, "AndroidManifest.xml"));
  const localeConfig = await readRootElement(
    path.join(sourceDirectory, "res/xml/locales_config.xml"),
  );
  const application = manifest.application?.[0];
  const orientations = listAttributes(application, "activity").map(
    ({ screenOrientation }) => screenOrientation,
  );

  return [
    ...(await checkPermissions(manifest)),
    ...(await checkBackupRules(manifest, sourceDirectory)),
    ...compareValues(
      "Android services",
      listAttributes(application, "service").map(({ name }) => name),
      [],
    ),
    ...compareValues("Android screenOrientation", orientations, ["unspecified"]),
    ...compareValues(
      "Android locales",
      listAttributes(localeConfig, "locale").map(({ name }) => name),
      LANGUAGES,
    ),
  ];
}
