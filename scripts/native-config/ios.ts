import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { LANGUAGES } from "@/i18n/languages";
import { IOS_USAGE_DESCRIPTIONS } from "./allowlist";
import { compareValues } from "./compare-values";

const ORIENTATIONS = ["Portrait", "PortraitUpsideDown", "LandscapeLeft", "LandscapeRight"];
/** Background execution, and access to the app's files from outside the app. */
const FORBIDDEN_KEYS = ["UIBackgroundModes", "UIFileSharingEnabled"];

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, value]) => value);
}

function listKeys(plist: string): string[] {
  return listMatches(plist, /<key>(.*?)<\/key>/g);
}

function listArrayValues(plist: string, key: string): string[] {
  const [array = ""] = listMatches(
    plist,
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, "gs"),
  );
  return listMatches(array, /<string>(.*?)<\/string>/g);
}

async function checkPrompts(appDirectory: string, language: string): Promise<string[]> {
  const filePath = path.join(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`);
  const strings = existsSync(filePath) ? await readFile(filePath, "utf8") : "";
  const keys = listMatches(strings, /^"?(\w+)"? = ".+";$/gm);
  return compareValues(`iOS permission prompts in ${language}`, keys, IOS_USAGE_DESCRIPTIONS);
}

export async function checkIosProject(projectDirectory: string): Promise<string[]> {
  const appDirectory = path.join(projectDirectory, "Splitline");
  const [infoPlist, entitlements, appDelegate] = await Promise.all(
    ["Info.plist", "Splitline.entitlements", "AppDelegate.swift"].map((name) =>
      readFile(path.join(appDirectory, name), "utf8"),
    ),
  );
  const sensitiveKeys = listKeys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") || FORBIDDEN_KEYS.includes(key),
  );
  const promptViolations = await Promise.all(
    LANGUAGES.map((language) => checkPrompts(appDirectory, language)),
  );
  const isBackupExcluded = appDelegate.includes("isExcludedFromBackup = true");

  return [
    ...compareValues("iOS Info.plist", sensitiveKeys, IOS_USAGE_DESCRIPTIONS),
    ...compareValues("iOS entitlements", listKeys(entitlements), []),
    ...compareValues("iOS locales", listArrayValues(infoPlist, "CFBundleLocalizations"), LANGUAGES),
    ...compareValues(
      "iOS orientations",
      listArrayValues(infoPlist, "UISupportedInterfaceOrientations"),
      ORIENTATIONS.map((orientation) => `UIInterfaceOrientation${orientation}`),
    ),
    ...promptViolations.flat(),
    ...(isBackupExcluded ? [] : ["iOS AppDelegate: missing the backup exclusion of the database"]),
  ];
}
