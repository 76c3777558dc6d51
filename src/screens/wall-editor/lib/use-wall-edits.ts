import { useState } from 'react'

import {
  type HoldEditorModel,
  useHoldEditor
} from '@/components/hold-editor/use-hold-editor'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import type { FramedPhoto } from '@/data/client/mutations/walls'
import { countProblemsUsingHolds } from '@/data/client/queries/holds'
import type { Hold, Rect, Wall } from '@/data/shared/wall'
import { createPhotoAlignment } from '@/lib/geometry/photo-alignment'
import { getExtendedBounds } from '@/lib/hold-editor/hold-geometry'

interface WallEdits {
  editor: HoldEditorModel
  /** The saved wall with `newPhoto` applied. */
  wall: Wall
  newPhoto?: FramedPhoto
  /** Changes only with the photo, so that dragging a marker outwards never refits the canvas. */
  bounds: Rect
  hasChanges: boolean
  /** The number of problems that use a removed hold. */
  affectedProblemCount: number
  replacePhoto(photo: FramedPhoto): void
}

/** Keeps every edit in memory. */
export function useWallEdits(savedWall: Wall, savedHolds: Hold[]): WallEdits {
  const editor = useHoldEditor(savedHolds)
  const [newPhoto, setNewPhoto] = useState<FramedPhoto>()
  const [bounds, setBounds] = useState(() =>
    getExtendedBounds(savedWall, savedHolds)
  )
  const wall = { ...savedWall, ...newPhoto }

  const holdIds = new Set(editor.holds.map(hold => hold.id))
  const removedHoldIds = savedHolds
    .map(hold => hold.id)
    .filter(id => !holdIds.has(id))
  const affectedProblemCount = useDatabaseQuery(
    countProblemsUsingHolds,
    JSON.stringify(removedHoldIds)
  )

  function replacePhoto(photo: FramedPhoto): void {
    const holds = editor.holds.map(createPhotoAlignment(wall, photo).alignHold)
    editor.dispatch({ type: 'loadHolds', holds })
    setNewPhoto(photo)
    setBounds(getExtendedBounds(photo, holds))
  }

  return {
    editor,
    wall,
    newPhoto,
    bounds,
    hasChanges: editor.state.history.past.length > 0 || newPhoto !== undefined,
    affectedProblemCount,
    replacePhoto
  }
}
