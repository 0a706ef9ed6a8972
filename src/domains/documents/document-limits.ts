export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_DECLINE_REASON_LENGTH = 500;
export const MAX_SIGNER_COUNT = 20;
export const MAX_FIELD_COUNT = 200;
export const MAX_DEADLINE_DAYS = 365;
