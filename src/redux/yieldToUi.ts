/** Ends the current task, so that the UI renders and handles input before the caller continues. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}
