export const MODES = ["smart", "advanced", "visual"] as const;
export type Mode = (typeof MODES)[number];

export const UNITS_A_PAGE: Record<Mode, number> = { smart: 1, advanced: 2, visual: 3 };
export const OCR_UNITS = 1;

export const PLAN_IDS = ["plus", "pro", "max"] as const;
export type PlanId = (typeof PLAN_IDS)[number];
