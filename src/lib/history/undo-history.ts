export interface UndoHistory<State> {
  /** Oldest first. */
  past: State[]
  present: State
  /** Next first. */
  future: State[]
}

export function createHistory<State>(present: State): UndoHistory<State> {
  return { past: [], present, future: [] }
}

/** Adds one undo step, unless `state` is the present state itself. */
export function pushState<State>(
  history: UndoHistory<State>,
  state: State
): UndoHistory<State> {
  if (state === history.present) return history
  return {
    past: [...history.past, history.present],
    present: state,
    future: []
  }
}

export function undoState<State>(
  history: UndoHistory<State>
): UndoHistory<State> {
  const { past, present, future } = history
  if (past.length === 0) return history
  return {
    past: past.slice(0, -1),
    present: past[past.length - 1],
    future: [present, ...future]
  }
}

export function redoState<State>(
  history: UndoHistory<State>
): UndoHistory<State> {
  const { past, present, future } = history
  if (future.length === 0) return history
  return {
    past: [...past, present],
    present: future[0],
    future: future.slice(1)
  }
}
