import type { DataStore } from '@/data/client/data-store'
import {
  clearShareCodes,
  setShareCode
} from '@/data/client/mutations/share-codes'
import { listHolds } from '@/data/client/queries/holds'
import { findWall } from '@/data/client/queries/walls'
import type { SettingsStore } from '@/data/client/settings/settings-store'
import { getSharedImageUriSetting } from '@/data/client/settings/sharing-settings'
import {
  type PortableWall,
  portableWallSchema
} from '@/data/shared/portable-wall'
import type { Wall } from '@/data/shared/wall'
import type { ApiClient } from '@/services/api/api-client'
import { ignoreNotFound } from '@/services/api/error-kind'

/** Only a share that the server has just confirmed for this account has a code. */
export type ShareStatus =
  | { kind: 'unshared' | 'stopped' | 'otherAccount' | 'unverified' }
  | { kind: 'current' | 'outdated'; shareCode: string }

interface ShareContext {
  api: ApiClient
  store: DataStore
  settings: SettingsStore
}

function isSnapshotCurrent(
  { store, settings }: ShareContext,
  wall: Wall,
  snapshot: PortableWall
): boolean {
  const holds = store.runQuery(listHolds, wall.id)
  // The schema gives both walls the same fields in the same order.
  const { data: localWall } = portableWallSchema.safeParse({ ...wall, holds })
  return (
    settings.getValue(getSharedImageUriSetting(wall.id)) === wall.imageUri &&
    JSON.stringify(localWall) === JSON.stringify(snapshot)
  )
}

/** Checks the wall's stored code against the server, and clears a code that no longer exists. */
export async function fetchShareStatus(
  context: ShareContext,
  wallId: string,
  signal?: AbortSignal
): Promise<ShareStatus> {
  const { api, store } = context
  // Runs for an unshared wall too, to report a missing connection or session at once.
  const shares = await api.listShares(signal)
  const wall = store.runQuery(findWall, wallId)
  if (!wall?.shareCode) return { kind: 'unshared' }

  const { shareCode } = wall
  const snapshot = await api
    .downloadWall(shareCode, signal)
    .catch(ignoreNotFound)
  if (!snapshot) {
    store.runMutation(clearShareCodes, [shareCode])
    return { kind: 'stopped' }
  }
  if (!shares.some(share => share.shareCode === shareCode)) {
    return { kind: 'otherAccount' }
  }
  const isCurrent = isSnapshotCurrent(context, wall, snapshot)
  return { kind: isCurrent ? 'current' : 'outdated', shareCode }
}

export function recordUpload(
  { store, settings }: ShareContext,
  wall: Wall,
  shareCode: string
): void {
  store.runMutation(setShareCode, wall.id, shareCode)
  settings.setValue(getSharedImageUriSetting(wall.id), wall.imageUri)
}
