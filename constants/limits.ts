/** Text lengths are UTF-16 code units. firestore.rules repeats the ones that clients write. */
export const LIMITS = {
  titleLength: 120,
  topicTextLength: 500,
  connectionLabelLength: 60,
  displayNameLength: 60,
  noteLength: 100_000,
  linksPerTopic: 10,
  linkLength: 2_048,
  fileSizeBytes: 10_485_760,
  filesPerTopic: 20,
  topicsPerMap: 20_000,
  /** The root topic has depth 0. */
  topicDepth: 200,
  membersPerMap: 100,
  importSizeBytes: 50 * 1024 * 1024,
  basicMapCount: 3,
  /** Bound on the absolute value of a topic's x and y offsets. */
  topicOffset: 1_000_000,
} as const;

export const ZOOM_RANGE = { min: 0.25, max: 3 } as const;

/** Deleting a branch with more topics than this, its top topic included, needs a confirmation. */
export const DELETE_CONFIRMATION_THRESHOLD = 5;

export const TRIAL_DAYS = 14;
export const TRASH_RETENTION_DAYS = 30;
export const ACCOUNT_DELETION_GRACE_DAYS = 7;
