/** The longest each text may be, in characters as a person counts them. */
export const MOST_CHARACTERS = {
  displayName: 30,
  bio: 300,
  petName: 60,
  phone: 40,
  assessmentNote: 500,
  title: 120,
  memory: 2_000,
  checklistNote: 2_000,
  tribute: 10_000,
  postBody: 5_000,
  comment: 1_000,
  message: 2_000,
  reportReason: 300,
} as const;

export const MOST_PETS = 100;
export const MOST_JSON_BYTES = 256 * 1024;
