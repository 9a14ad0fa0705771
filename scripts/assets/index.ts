import path from "node:path";
import { PROJECT_ROOT } from "../support/project";
import { writeImages } from "./images";
import { writeLicenses } from "./licenses";
import { writeTones } from "./tones";

const ASSETS_DIRECTORY = path.join(PROJECT_ROOT, "assets");

async function generateAssets(): Promise<void> {
  await writeImages(path.join(ASSETS_DIRECTORY, "images"));
  await writeTones(path.join(ASSETS_DIRECTORY, "sounds"));
  await writeLicenses(path.join(ASSETS_DIRECTORY, "licenses.json"));
}

void generateAssets();
