/** Resolves in a later task, so that pending state renders and touches are handled first. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
