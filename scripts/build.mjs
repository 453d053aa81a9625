import { EXPO_ENV, run } from "./run.mjs";

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";

run(`expo export --platform all --output-dir dist ${bytecode}`, EXPO_ENV);
