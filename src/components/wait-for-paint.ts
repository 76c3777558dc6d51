/** Lets a spinner or a progress bar appear before synchronous work blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  // A timer that starts in a frame callback fires after that frame is drawn.
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0))
  )
}
