export * from "./palette";
export * from "./tokens/colors";
export * from "./tokens/measures";
export * from "./tokens/typography";
