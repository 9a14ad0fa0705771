import compare from "./compare.json";
import core from "./core.json";
import detail from "./detail.json";
import results from "./results.json";
import sensors from "./sensors.json";
import settings from "./settings.json";

export const en = { ...core, ...compare, ...detail, ...results, ...sensors, ...settings };
