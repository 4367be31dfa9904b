export const MAX_NAME_LENGTH = 40;
export const MAX_COURT_TEXT_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_URL_LENGTH = 2000;

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 600;
export const MAX_FUTURE_START_MIN = 60;
export const MAX_SCORE = 99;
export const MAX_SET_COUNT = 99;
export const MAX_SESSION_PLAYERS = 50;
export const MATCHES_PER_ROUND = 3;
export const MAX_ROUNDS = 10;

export const MAX_PARTNERS = 2000;
export const MAX_HIDDEN_CREATORS = 2000;
export const MAX_WRITES_PER_SYNC = 200;
export const MAX_HISTORY_PAGE_SIZE = 500;
export const SIGN_IN_CODE_LENGTH = 6;
