export const QR_TILE_SIZE = 310;

const QUIET_ZONE_MODULE_COUNT = 4;
// Leaves a margin between the code and the tile's rounded corners.
const MAX_CODE_SIZE = 284;
// No QR version stores payload bits in more than this share of its modules.
const MAX_BITS_PER_MODULE = 0.76;

/** Returns a code size in points that leaves at least four modules of white tile on each side. */
export function getQrCodeSize(byteCount) {
  const minModuleCount = Math.sqrt((8 * byteCount) / MAX_BITS_PER_MODULE);
  const size = (QR_TILE_SIZE * minModuleCount) / (minModuleCount + 2 * QUIET_ZONE_MODULE_COUNT);
  return Math.min(Math.floor(size), MAX_CODE_SIZE);
}
