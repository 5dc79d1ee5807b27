export function formatSpeed(speed: number): string {
  return `${Number.isInteger(speed) ? speed.toFixed(1) : speed}×`;
}

/** Uses decimal units, as both phones' storage settings do. */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.round(byteCount / 1000);
  return kilobyteCount < 1000 ? `${kilobyteCount} KB` : `${(kilobyteCount / 1000).toFixed(1)} MB`;
}
