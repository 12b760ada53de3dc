export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radius = { thumbnail: 4, card: 8, field: 16, sheet: 20, pill: 999 };

export const TOUCH_TARGET = 44;

/** The widest that a column of text, a form or a sheet gets. */
export const COLUMN_WIDTH = 600;
