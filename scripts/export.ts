// Writes the shipped bundle for each platform named to dist/<platform>.
import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";

// The Hermes compiler has no build for Linux on Arm.
const hasHermes = !(process.platform === "linux" && process.arch === "arm64");

for (const platform of process.argv.slice(2)) {
  const output = join("dist", platform);
  // As in a release build, a source map takes the debug tables out of the bytecode.
  const options = ["--platform", platform, "--output-dir", output, "--source-maps"];
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      ...options,
      ...(hasHermes ? [] : ["--no-bytecode"]),
    ],
    {
      stdio: "inherit",
      env: { ...process.env, EXPO_OFFLINE: "1" },
    },
  );

  const bundles = join(output, "_expo/static/js", platform);
  const maps = join("dist/maps", platform);
  rmSync(maps, { recursive: true, force: true });
  mkdirSync(maps, { recursive: true });
  for (const file of readdirSync(bundles).filter((name) => name.endsWith(".map"))) {
    renameSync(join(bundles, file), join(maps, file));
  }
}
