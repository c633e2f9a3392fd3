import type { Tint } from "@copita/validators/cocktail";

export const DRINK_COLOURS: Record<Tint, string> = {
  clear: "#D3E6E3",
  cloudy: "#F3EDBF",
  cream: "#FBF0D9",
  yellow: "#F1D35C",
  gold: "#E2A83E",
  amber: "#B8641A",
  orange: "#F08A2C",
  pink: "#EC7F8E",
  red: "#C8352B",
  purple: "#A274B8",
  blue: "#35A9DC",
  lime: "#CFE08C",
  green: "#8CC68A",
  brown: "#6E3B1C",
};

export const GARNISH_COLOURS = {
  lemon: "#F0C929",
  lime: "#7FB23A",
  orange: "#F08A1C",
  cherry: "#8F1425",
  olive: "#7A8B34",
  leaf: "#3F9250",
  pith: "#FFF8E1",
};

export const SHINE = "#FFFFFF";
