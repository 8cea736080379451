export const MAX_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_LENGTH_M = 10_000;
export const MAX_NODE_COUNT = 10_000;
export const MAX_PASSAGE_COUNT = 12_000;
