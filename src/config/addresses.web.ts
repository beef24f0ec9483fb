/** The web app is served by the server that it calls. */
export const API_URL: string = window.location.origin;

export const SIGN_IN_REDIRECT_URL: string = `${API_URL}/app/signed-in`;
