/** A browser refuses sound until its page has been tapped. */
export const prepareAudio = async () => navigator.userActivation.hasBeenActive;

/** A page has no say over other programs' music. */
export async function duckOthers() {}
export function stopDucking() {}
