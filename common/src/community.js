export const RATINGS = [1, 2, 3, 4, 5];
export const REVIEW_LENGTH = { min: 10, max: 2000 };
export const REPLY_LENGTH = { min: 2, max: 2000 };
export const MAX_NOTE_LENGTH = 1000;
export const MAX_DESCRIPTION_LENGTH = 2000;

export const PHOTO_LIMITS = { perUpload: 5, bytes: 8 * 1024 * 1024, side: 2048, quality: 0.8 };

export const CLAIM_ROLES = ["owner", "manager", "staff"];

export const REPORT_TARGETS = ["review", "reply", "photo", "message", "user"];
export const REPORT_REASONS = ["spam", "abuse", "sexual", "other"];

export const QUEUES = ["reports", "suggestions", "corrections", "claims"];
