import path from "node:path";

import { exportWeb } from "./exportWeb.mjs";

const cwd = path.dirname(import.meta.dirname);

await exportWeb(path.join(cwd, "dist"), { cwd, stdio: "inherit" });
