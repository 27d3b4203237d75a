import { DAY } from './time.js';

export const NAME_LENGTH = { min: 2, max: 30 };
export const BIO_LENGTH = { max: 300 };
export const MESSAGE_LENGTH = { min: 1, max: 1000 };
export const NOTE_LENGTH = { max: 500 };
export const INTEREST_COUNT = { min: 3, max: 10 };
export const PHOTO_COUNT = { min: 1, max: 6 };
export const AGE_RANGE = { min: 18, max: 99 };
export const DISTANCE_KM = { min: 1, max: 300 };
export const DEFAULT_PREFERENCES = { ageMin: AGE_RANGE.min, ageMax: AGE_RANGE.max, maxKm: 50 };
export const NO_VIP_FILTERS = { intention: [], interests: [], lifestyle: [], verifiedOnly: false };

export const DECK_SIZE = { min: 1, usual: 20, max: 50 };
export const MAX_EXCLUDED_IDS = 300;
export const PAGE_SIZE = 50;
export const MESSAGE_PAGE_SIZE = 100;

export const PHOTO_LONG_EDGE = 1080;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 120_000_000;

export const CODE_DIGITS = 6;
export const SUSPENSION_LENGTH = 7 * DAY;
export const ENDED_CHAT_RETENTION = 14 * DAY;

/** Lengths count code points, so an emoji outside the basic plane is one and not two. */
export const textLength = (text) => Array.from(text.trim()).length;
