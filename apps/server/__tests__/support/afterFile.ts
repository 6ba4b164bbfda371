const cleanUps = [];

/** As `afterAll`, but it can also be called from a test or a hook. The last is run first. */
export const afterFile = (cleanUp) => void cleanUps.push(cleanUp);

export async function cleanUpAfterFile() {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
}
