import type { RequestHandler } from './createFakeDropboxProvider';

// Carries requests as JSON from a browser page to a fake in the test process, which several pages can then share.

interface Message {
  headers: Record<string, string>;
  body: string;
}

type RequestMessage = Message & { url: string; method: string };
type ResponseMessage = Message & { status: number };
export type BridgeFunction = (request: RequestMessage) => Promise<ResponseMessage>;

/** The property of `window` under which a test exposes its `BridgeFunction`. */
export const BRIDGE_FUNCTION_NAME = 'sendDropboxRequest';

async function serializeMessage(message: Request | Response): Promise<Message> {
  return { headers: Object.fromEntries(message.headers), body: await message.text() };
}

export function createBridgeFunction(handleRequest: RequestHandler): BridgeFunction {
  return async ({ url, method, headers, body }) => {
    const response = await handleRequest(new Request(url, { method, headers, body: body === '' ? null : body }));
    return { status: response.status, ...(await serializeMessage(response)) };
  };
}

export function createBridgeHandler(sendMessage: BridgeFunction): RequestHandler {
  return async (request) => {
    const { url, method } = request;
    const { body, ...init } = await sendMessage({ url, method, ...(await serializeMessage(request)) });
    return new Response(body, init);
  };
}
