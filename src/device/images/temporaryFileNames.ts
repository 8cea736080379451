const TEMPORARY_NAME_PATTERNS = [
  // The resizer, the PDF renderer and every library on iOS. The documents picker names a directory so.
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.(jpe?g|png|gif))?$/i,
  // Android. The image picker makes two copies of a photo, and returns the URI of only one.
  /^(rn_image_picker_lib_temp|nitro_image|VisionCamera)_/,
  // The directory into which iOS copies a picked document.
  /-Inbox$/,
];

/**
 * Recognises, in the caches or temporary directory, what an import library wrote. They are found by
 * name because a library that fails, or an app that is killed, reports no path.
 */
export function isImportTemporaryFile(name: string): boolean {
  return TEMPORARY_NAME_PATTERNS.some(pattern => pattern.test(name));
}
