/** Returns JPEG `bytes` as a file for `pickFiles`. */
export const toFile = (bytes) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from(bytes),
});
