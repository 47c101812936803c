import { configure } from "@testing-library/react-native";

import "./src/i18n";

// A screen is compiled when a test first opens it, which is slow on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
