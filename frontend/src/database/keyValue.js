import sqliteStorage from "expo-sqlite/kv-store";

import { jsonStore } from "./jsonStore";

export const keyValue = jsonStore(sqliteStorage);
