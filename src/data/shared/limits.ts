const KILOBYTE = 1024
export const MEGABYTE = 1024 * KILOBYTE

export const MIN_HOLD_COUNT = 8
export const MAX_HOLD_COUNT = 2000
export const MIN_DIFFICULTY = 1
export const MAX_DIFFICULTY = 5
/** At 3, V4/medium is impossible on most unrated 40° walls. */
export const DEFAULT_DIFFICULTY = 2

/** Markers may lie up to half an image size outside the image. */
export const MIN_HOLD_COORDINATE = -0.5
export const MAX_HOLD_COORDINATE = 1.5
export const MAX_HOLD_RADIUS = 0.5

export const MIN_HEIGHT_M = 1
export const MAX_HEIGHT_M = 10
export const MIN_WIDTH_M = 0.5
export const MAX_WIDTH_M = 30
export const MIN_ANGLE_DEG = 0
export const MAX_ANGLE_DEG = 70

export const MIN_GRADE = 0
export const MAX_GRADE = 12
export const MAX_FOOT_HOLD_COUNT = 4
export const MAX_ATTEMPT_COUNT = 999

export const MIN_ARM_SPAN_M = 1
export const MAX_ARM_SPAN_M = 2.3
export const DEFAULT_ARM_SPAN_M = 1.75

export const MAX_NAME_LENGTH = 60
export const MAX_TAG_LENGTH = 30
export const MAX_NOTE_LENGTH = 500

export const MAX_PHOTO_SIDE_PX = 2560
export const MAX_UPLOAD_BYTES = 8 * MEGABYTE
export const MAX_REQUEST_BYTES = 32 * KILOBYTE
export const MAX_BACKUP_BYTES = 100 * MEGABYTE
