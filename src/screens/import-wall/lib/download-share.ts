import { strFromU8 } from 'fflate'

import { JPEG_MEDIA_TYPE } from '@/data/shared/api-contract'
import type { PortableWall } from '@/data/shared/portable-wall'
import type { ApiClient } from '@/services/api/api-client'

export interface DownloadedShare {
  shareCode: string
  wall: PortableWall
  jpegBytes: Uint8Array
  /** A data URI, so that the preview writes no file. */
  previewUri: string
}

export async function downloadShare(
  api: ApiClient,
  shareCode: string,
  signal: AbortSignal
): Promise<DownloadedShare> {
  // The wall goes first, because its short timeout detects an unresponsive server.
  const wall = await api.downloadWall(shareCode, signal)
  const jpegBytes = await api.downloadImage(shareCode, signal)
  const latin1Text = strFromU8(jpegBytes, true)
  const previewUri = `data:${JPEG_MEDIA_TYPE};base64,${btoa(latin1Text)}`
  return { shareCode, wall, jpegBytes, previewUri }
}
