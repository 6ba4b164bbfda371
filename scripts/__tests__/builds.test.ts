import { spawnSync } from "node:child_process";
import { readdir, readFile, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { ensureBuilt } from "../build/cached";
import { folderWith, writeFiles } from "./folders";

async function project() {
  const root = await folderWith({ "src/a.txt": "one", "src/b.txt": "", "notes.txt": "" });
  const make = vi.fn(async (outDir: string) =>
    writeFiles(outDir, { "out.txt": await readFile(join(root, "src/a.txt"), "utf8") }),
  );
  const build = () => ensureBuilt({ name: "thing", sources: ["src"], make }, root);
  const output = () => readFile(join(root, "dist/thing/out.txt"), "utf8");
  return { root, make, build, output };
}

test("a build is redone when a source is changed, renamed or removed, and only then", async () => {
  const { root, make, build, output } = await project();
  await build();
  await writeFiles(root, { "notes.txt": "not a source", "src/a.txt": "one" });
  await build();
  expect(make).toHaveBeenCalledTimes(1);

  await writeFiles(root, { "src/a.txt": "two" });
  await build();
  expect(await output()).toBe("two");
  await rename(join(root, "src/b.txt"), join(root, "src/c.txt"));
  await build();
  await rm(join(root, "src/c.txt"));
  await build();
  expect(make).toHaveBeenCalledTimes(4);
});

test("two commands at once build once", async () => {
  const { make, build } = await project();
  await Promise.all([build(), build()]);
  expect(make).toHaveBeenCalledTimes(1);
});

test("a source edited during a build is built the next time", async () => {
  const { root, make, build, output } = await project();
  make.mockImplementationOnce(async (outDir) => {
    await writeFiles(outDir, { "out.txt": "one" });
    await writeFiles(root, { "src/a.txt": "two" });
  });
  await build();
  await build();
  expect(await output()).toBe("two");
});

test("a failed build keeps the previous one", async () => {
  const { root, make, build, output } = await project();
  await build();
  await writeFiles(root, { "src/a.txt": "two" });
  make.mockRejectedValueOnce(new Error("Syntax error"));
  await expect(build()).rejects.toThrow("Syntax error");
  expect(await output()).toBe("one");
});

test("a killed build is not taken for a finished one, and its files go", async () => {
  const { root, build, output } = await project();
  const script = `
    import { mkdirSync, writeFileSync } from "node:fs";
    import { ensureBuilt } from "${new URL("../build/cached.ts", import.meta.url)}";
    await ensureBuilt({ name: "thing", sources: ["src"], make(outDir) {
      mkdirSync(outDir);
      writeFileSync(outDir + "/out.txt", "half");
      process.kill(process.pid, "SIGKILL");
    } }, process.argv[1]);`;
  const args = ["--import", "tsx", "--input-type=module", "--eval", script, root];
  expect(spawnSync(process.execPath, args).signal).toBe("SIGKILL");

  await build();
  expect(await output()).toBe("one");
  expect(await readdir(join(root, "dist/.work"))).toEqual([]);
});
