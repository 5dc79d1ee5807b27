const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function exceedsUtf8Size(text: string, maxByteCount: number): boolean {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) return false;
  return text.length > maxByteCount || new TextEncoder().encode(text).length > maxByteCount;
}
