export const DROPBOX_AUTHORIZATION_URL = 'https://www.dropbox.com/oauth2/authorize';
export const DROPBOX_API_URL = 'https://api.dropboxapi.com';
export const DROPBOX_CONTENT_URL = 'https://content.dropboxapi.com';

/** Must match the `scheme` in app.json and a redirect URI in the Dropbox App Console. */
export const DROPBOX_REDIRECT_URI = 'branchline://dropbox';
export const DROPBOX_SCOPES = ['files.content.read', 'files.content.write', 'files.metadata.read'];

/** Relative to the app's own directory in the user's Dropbox. */
export const DROPBOX_FILE_PATH = '/orgchart.json';
