import { handleDownload, handleGetMetadata, handleListRevisions, handleUpload } from './fileRoutes';
import { authenticateRequest, handleAuthorize, handleRevoke, handleToken } from './oauthRoutes';
import { assertRequest, BadRequestError } from './responses';
import type { DropboxState, Grant } from './state';

export const DEFAULT_ACCOUNT_ID = '1001';

interface AuthenticatedRoute {
  scope?: string;
  handle: (state: DropboxState, request: Request, grant: Grant) => Promise<Response>;
}

const AUTHENTICATED_ROUTES: Record<string, AuthenticatedRoute> = {
  'https://api.dropboxapi.com/2/auth/token/revoke': { handle: handleRevoke },
  'https://api.dropboxapi.com/2/files/get_metadata': { scope: 'files.metadata.read', handle: handleGetMetadata },
  'https://api.dropboxapi.com/2/files/list_revisions': { scope: 'files.metadata.read', handle: handleListRevisions },
  'https://content.dropboxapi.com/2/files/download': { scope: 'files.content.read', handle: handleDownload },
  'https://content.dropboxapi.com/2/files/upload': { scope: 'files.content.write', handle: handleUpload },
};

/** Answers Dropbox API requests from memory. The URLs only select a route: no socket is opened. */
export class FakeDropbox {
  /** The account that approves the consent page. `null` declines it. */
  signedInAccountId: string | null = DEFAULT_ACCOUNT_ID;

  constructor(readonly state: DropboxState = { grants: [], files: {} }) {}

  async handleRequest(request: Request): Promise<Response> {
    try {
      return await this.routeRequest(request);
    } catch (error) {
      if (error instanceof BadRequestError) return new Response(error.message, { status: 400 });
      throw error;
    }
  }

  private async routeRequest(request: Request): Promise<Response> {
    if (request.url.startsWith('https://www.dropbox.com/oauth2/authorize?')) {
      return handleAuthorize(this.state, new URL(request.url).searchParams, this.signedInAccountId);
    }
    assertRequest(request.method === 'POST', `Unsupported method ${request.method}; expected POST`);
    if (request.url === 'https://api.dropboxapi.com/oauth2/token') return handleToken(this.state, request);

    const route = AUTHENTICATED_ROUTES[request.url];
    assertRequest(route, `Unknown route ${request.url}`);
    const grantOrError = authenticateRequest(this.state, request, route.scope);
    return grantOrError instanceof Response ? grantOrError : route.handle(this.state, request, grantOrError);
  }
}
