/** Names the photographer, or the copyright holder of the package if there is none, and the license. */
export function formatPhotoCredit({ author, copyrightHolder, license }) {
  return `${author ?? `via ${copyrightHolder}`}, ${license}`;
}
