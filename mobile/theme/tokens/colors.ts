export const DAY_PALETTE = {
  background: "#FAFAFA",
  surface: "#FFFFFF",
  text: "#1C1F21",
  secondary: "#5F666D",
  accent: "#0A7569",
  onAccent: "#FFFFFF",
  accentWash: "#E8F3F1",
  danger: "#C22B3F",
  divider: "#E0E0E0",
  fill: "#F3F4F6",
  track: "#C9CDD1",
  highlight: "rgba(255, 214, 0, 0.3)",
  scrim: "rgba(0, 0, 0, 0.4)",
};

export type Palette = typeof DAY_PALETTE;

export const NIGHT_PALETTE: Palette = {
  background: "#222222",
  surface: "#2C2D2E",
  text: "#FFFFFF",
  secondary: "#B0B3B8",
  accent: "#5CCFBF",
  onAccent: "#10211F",
  accentWash: "#273936",
  danger: "#FF8A96",
  divider: "#3A3B3C",
  fill: "#3A3B3C",
  track: "#5A5C5E",
  highlight: "rgba(255, 214, 0, 0.3)",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export type Tone = "text" | "secondary" | "accent" | "onAccent" | "danger" | "background";
