import { Platform } from "react-native";

// Map tiles are light in both schemes, so what is drawn on them does not change.
const onTiles = {
  mapBlank: "#d8d9d4",
  pinTent: "#1f6b45",
  pinCaravan: "#a4501c",
  pinMotorhome: "#2b5f8f",
  pinUnknown: "#5d6a62",
  onPin: "#ffffff",
  userPosition: "#1a73e8",
};

export const palettes = {
  light: {
    brand: "#1d4a38",
    brandRaised: "#376250",
    onBrand: "#ffffff",
    onBrandSoft: "#cfe0d4",
    primary: "#1d4a38",
    onPrimary: "#ffffff",
    accent: "#f8dd85",
    onAccent: "#1d3328",
    accentSoft: "#fbf1cd",
    background: "#f6f2e8",
    backgroundSunken: "#eee9db",
    surface: "#ffffff",
    surfaceSunken: "#eee9db",
    text: "#1b2e25",
    textSoft: "#55645b",
    border: "#e1dccc",
    borderStrong: "#ccc6b0",
    outline: "#848c80",
    star: "#bd7d0a",
    success: "#20683f",
    successSoft: "#dff0e0",
    warning: "#7a5206",
    warningSoft: "#fceec2",
    danger: "#a8362a",
    dangerSoft: "#fbe6e1",
    chatFern: "#27632a",
    chatFernSoft: "#e2f2d9",
    chatTeal: "#0b6461",
    chatTealSoft: "#d8f1ee",
    chatSky: "#155e8f",
    chatSkySoft: "#dcedfa",
    chatIndigo: "#4046a3",
    chatIndigoSoft: "#e5e6fb",
    chatPlum: "#7b3489",
    chatPlumSoft: "#f3e3f6",
    chatRose: "#a32a55",
    chatRoseSoft: "#fce3ea",
    chatAmber: "#8a4a05",
    chatAmberSoft: "#fde8c8",
    chatSlate: "#44525f",
    chatSlateSoft: "#e4e9ee",
    scrim: "rgba(12, 26, 19, 0.5)",
    mapDusk: "transparent",
    ...onTiles,
  },
  dark: {
    brand: "#1a3a2d",
    brandRaised: "#2e5142",
    onBrand: "#f4f1e6",
    onBrandSoft: "#b9cfc1",
    primary: "#9ad3ae",
    onPrimary: "#0d241a",
    accent: "#f0d37a",
    onAccent: "#1d3328",
    accentSoft: "#37341f",
    background: "#101814",
    backgroundSunken: "#090f0c",
    surface: "#1a2520",
    surfaceSunken: "#24312b",
    text: "#eef1e8",
    textSoft: "#a9b7ad",
    border: "#2f3e36",
    borderStrong: "#46564d",
    outline: "#71847a",
    star: "#f0c96a",
    success: "#8fd6a4",
    successSoft: "#1d3a29",
    warning: "#f0c96a",
    warningSoft: "#3a3118",
    danger: "#ffa396",
    dangerSoft: "#40241f",
    chatFern: "#a5dc94",
    chatFernSoft: "#1f331b",
    chatTeal: "#7fd9d0",
    chatTealSoft: "#133433",
    chatSky: "#8fcbf5",
    chatSkySoft: "#162f42",
    chatIndigo: "#b4b8fb",
    chatIndigoSoft: "#26284a",
    chatPlum: "#dfa9ec",
    chatPlumSoft: "#38223f",
    chatRose: "#fba6c0",
    chatRoseSoft: "#40202b",
    chatAmber: "#f7bf72",
    chatAmberSoft: "#3d2b14",
    chatSlate: "#bcc9d6",
    chatSlateSoft: "#28313a",
    scrim: "rgba(0, 0, 0, 0.62)",
    mapDusk: "rgba(8, 16, 12, 0.32)",
    ...onTiles,
  },
};

/** The colours of a tag, notice or icon well, as palette names. */
export const tones = {
  neutral: { ground: "surfaceSunken", ink: "textSoft" },
  accent: { ground: "accentSoft", ink: "primary" },
  success: { ground: "successSoft", ink: "success" },
  warning: { ground: "warningSoft", ink: "warning" },
  danger: { ground: "dangerSoft", ink: "danger" },
};

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 28, xxl: 36, xxxl: 48 };
export const radius = { sm: 14, md: 20, lg: 24, xl: 28, pill: 999 };

export const shadow = {
  card: { boxShadow: "0 4px 14px rgba(16, 36, 26, 0.06)" },
  raised: { boxShadow: "0 1px 4px rgba(8, 22, 15, 0.18)" },
  floating: { boxShadow: "0 4px 16px rgba(8, 22, 15, 0.2)" },
};

export const TOUCH = 44;

/** A finger that strays further than this is dragging. */
export const TAP_SLACK = 8;

export const CONTROL_HEIGHT = 54;
const COLUMN_WIDTH = 680;
export const NARROW_BELOW = 375;
export const WIDE_FROM = 768;

/** Keeps content to a centred column on a wide screen. */
export const column = { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" };

const serif = {
  fontFamily: Platform.select({ ios: "Georgia", android: "serif", web: "Georgia, serif" }),
  fontWeight: "700",
};

export const type = {
  display: { ...serif, fontSize: 30, lineHeight: 37 },
  title: { ...serif, fontSize: 22, lineHeight: 28 },
  heading: { ...serif, fontSize: 17, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 20 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "700",
    letterSpacing: 1,
    textTransform: "uppercase",
  },
};
