const ID3_HEADER_BYTES = 10;
const MIN_AUDIO_BYTES = 64;
const XING_SEARCH_BYTES = 44;
const XING_FRAME_COUNT_FLAG = 1;
const XING_BYTE_COUNT_FLAG = 2;

function readAscii(bytes: Uint8Array, byteCount: number): string {
  return String.fromCharCode(...bytes.subarray(0, byteCount));
}

function getId3TagSize(file: Uint8Array): number {
  if (readAscii(file, 3) !== 'ID3') return 0;
  // The size field has four bytes of seven bits each.
  return ID3_HEADER_BYTES + file.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
}

/** Reads the stream size that the encoder wrote into the first frame, or 0 when it wrote none. */
function getDeclaredByteCount(audio: Uint8Array): number {
  const xingOffset = readAscii(audio, XING_SEARCH_BYTES).search(/Xing|Info/);
  if (xingOffset < 0) return 0;
  const xingHeader = new DataView(audio.buffer, audio.byteOffset + xingOffset);
  const flags = xingHeader.getUint32(4);
  if (!(flags & XING_BYTE_COUNT_FLAG)) return 0;
  return xingHeader.getUint32(flags & XING_FRAME_COUNT_FLAG ? 12 : 8);
}

/** Rejects a body that is not MPEG audio, such as a captive portal's page, or that is truncated. */
export function isCompleteMp3(file: Uint8Array): boolean {
  const audio = file.subarray(getId3TagSize(file));
  if (audio.length < MIN_AUDIO_BYTES) return false;
  const hasFrameSync = audio[0] === 0xff && audio[1]! >= 0xe0;
  return hasFrameSync && audio.length >= getDeclaredByteCount(audio);
}
