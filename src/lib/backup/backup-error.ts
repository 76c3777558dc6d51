import { MAX_BACKUP_BYTES } from '@/data/shared/limits'

export type BackupErrorCode =
  'TRUNCATED' | 'CORRUPT' | 'UNKNOWN_FORMAT' | 'NEWER_VERSION' | 'TOO_LARGE'

/** An expected failure, which the user is told about and which is not a crash. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string
  ) {
    super(message)
    this.name = 'BackupError'
  }
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'TOO_LARGE',
      `byteCount ${byteCount} exceeds MAX_BACKUP_BYTES ${MAX_BACKUP_BYTES}`
    )
  }
}
