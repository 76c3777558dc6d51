import { createShareCode } from '@/data/server/random-codes'
import type { WallUpload } from '@/data/server/wall-upload'
import { MAX_SHARE_COUNT, type ShareSummary } from '@/data/shared/share'

interface MemoryShare extends WallUpload {
  shareCode: string
  userId: string
  createdAt: number
}

export interface MemoryWallStore {
  /** Returns the share code, or null when the account's quota is exhausted. */
  insertShare(userId: string, upload: WallUpload): string | null
  findShare(shareCode: string): MemoryShare | null
  listShares(userId: string): ShareSummary[]
  deleteShare(shareCode: string): void
}

/** Keeps shared walls in memory by code. */
export function createMemoryWallStore(): MemoryWallStore {
  const sharesByCode = new Map<string, MemoryShare>()

  function listUserShares(userId: string): MemoryShare[] {
    return [...sharesByCode.values()].filter(share => share.userId === userId)
  }

  return {
    insertShare(userId, upload) {
      const shares = listUserShares(userId)
      const duplicate = shares.find(
        share => share.contentHash === upload.contentHash
      )
      if (duplicate) return duplicate.shareCode
      if (shares.length >= MAX_SHARE_COUNT) return null

      const shareCode = createShareCode()
      const createdAt = Date.now()
      sharesByCode.set(shareCode, { ...upload, shareCode, userId, createdAt })
      return shareCode
    },
    findShare: shareCode => sharesByCode.get(shareCode) ?? null,
    listShares: userId =>
      listUserShares(userId)
        .reverse()
        .map(({ shareCode, wall, createdAt }) => ({
          shareCode,
          name: wall.name,
          holdCount: wall.holds.length,
          createdAt
        })),
    deleteShare: shareCode => sharesByCode.delete(shareCode)
  }
}
