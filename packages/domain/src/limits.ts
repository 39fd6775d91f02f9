/** Limits that the app and the server both enforce. Text lengths count graphemes. */
export const LIMITS = {
  /** One entered amount, and the target of a line. */
  amount: 1_000_000,
  /** The accumulated `have` of a line or of an item in Storage. */
  total: 1_000_000_000,
  /** World, list and member names. */
  nameLength: 40,
  customItemNameLength: 80,
  taskTitleLength: 120,
  noteLength: 120,
  /** A line's note after lines have merged. Three notes of full length fit. */
  joinedNoteLength: 370,
  coordinatesLength: 60,
  listsPerWorld: 500,
  /** Material lines and tasks together. */
  linesPerList: 5_000,
  membersPerWorld: 20,
  packsPerWorld: 64,
  /** Kinds of item that Storage has ever held. */
  storageItemsPerWorld: 10_000,
  choicesPerWorld: 10_000,
  /** Finished and released jobs count too. */
  jobsPerWorld: 50_000,
  craftChangesPerOp: 500,
} as const;
