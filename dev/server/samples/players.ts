export interface SamplePlayer {
  name: string;
  email: string | null;
  /** From 0 to 1. It decides how often the player's side wins. */
  skill: number;
}

export interface SampleAccountHolder extends SamplePlayer {
  email: string;
}

export const ALEX = { name: 'Alex', email: 'alex@example.com', skill: 0.75 };
export const DANA = { name: 'Dana', email: 'dana@example.com', skill: 0.6 };
export const MARCO = { name: 'Marco', email: 'marco@example.com', skill: 0.7 };
export const PRIYA = { name: 'Priya', email: 'priya@example.com', skill: 0.5 };

export const ACCOUNT_HOLDERS: readonly SampleAccountHolder[] = [ALEX, DANA, MARCO, PRIYA];

/** Has an e-mail and no account, so signing up brings the past sessions. */
export const LATE_JOINER = { name: 'Sam', email: 'sam@example.com', skill: 0.45 };

/** Players without an account, who are in Alex's partner list only. */
export const GUESTS: readonly SamplePlayer[] = [
  LATE_JOINER,
  { name: 'Jo', email: null, skill: 0.35 },
];
