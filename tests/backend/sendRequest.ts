import { type IncomingHttpHeaders, request, type RequestOptions } from 'node:http';

export interface RawResponse {
  status?: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
  text: string;
  /** False when the connection closed before the declared end of the body. */
  isComplete: boolean;
}

/** Unlike `fetch`, sends `path` without normalizing it and leaves the body compressed. */
export function sendRequest(
  origin: string,
  path: string,
  options: RequestOptions = {},
): Promise<RawResponse> {
  return new Promise((resolve, reject) => {
    request(origin, { ...options, path, agent: false }, (response) => {
      const chunks: Buffer[] = [];
      response.on('data', (chunk: Buffer) => chunks.push(chunk));
      response.on('close', () => {
        const { statusCode: status, headers, complete: isComplete } = response;
        const body = Buffer.concat(chunks);
        resolve({ status, headers, body, text: body.toString(), isComplete });
      });
    })
      .on('error', reject)
      .end();
  });
}
