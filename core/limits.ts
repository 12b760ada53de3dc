export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 200;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;
export const MAX_PAGES = 1000;
export const MAX_PAGES_A_BATCH = 50;

export const MAX_PAGE_CHARACTERS = 40_000;
export const MAX_PAGE_BLOCKS = 2000;

export const MAX_PAGE_IMAGE_WIDTH = 2400;
export const MAX_IMAGE_MEGABYTES = 25;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * MEGABYTE;
export const MAX_IMAGE_PIXELS = 64_000_000;

/** For a JSON body that holds an image in base64, a whole glossary or a whole book. */
export const MAX_BODY_BYTES = 40 * MEGABYTE;

export const MAX_TERM_LENGTH = 100;
export const MAX_TERM_NOTE_LENGTH = 1000;
export const MAX_GLOSSARY_ENTRIES = 10_000;

/** A PDF page with fewer characters than this is a scan. */
export const MIN_TEXT_PAGE_CHARACTERS = 20;

/** How long the app waits for a reply. The server gives up sooner. */
export const REQUEST_TIMEOUT_MS = 30_000;

/** How long the server keeps an unused file, and a reply for replay. */
export const FILE_KEPT_DAYS = 30;
export const REPLY_KEPT_HOURS = 24;
