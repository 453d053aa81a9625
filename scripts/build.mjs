import { EXPO_ENV, run } from "./run.mjs";

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";

// With source maps beside it, the bytecode carries no debug tables, as in a release build.
run(`expo export --platform all --output-dir dist --source-maps ${bytecode}`, EXPO_ENV);
