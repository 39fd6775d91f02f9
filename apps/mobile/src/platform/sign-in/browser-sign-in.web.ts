import { redeemReturnUrl, SIGN_IN_RETURN_PATH, type SignInProvider } from './sign-in-provider.ts';

const STORAGE_KEY = 'village-planner-sign-in';

interface StartedSignIn {
  verifier: string;
  /** The address of the screen from which the player left. */
  screenUrl: string;
}

/** Redirects the page itself, because chat apps' browsers and popup blockers break a popup. */
export const browserSignIn: SignInProvider = {
  flow: 'browser',

  async signIn(api) {
    const returnUrl = `${location.origin}/${SIGN_IN_RETURN_PATH}`;
    const { authorizationUrl, verifier } = await api.startBrowserSignIn(returnUrl);
    const startedSignIn: StartedSignIn = { verifier, screenUrl: location.href };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(startedSignIn));
    // Safari would keep this page, with the database's lock and files, in its back/forward cache.
    // It caches no page that is replaced. The extra history entry lets Back return to the app.
    history.pushState(history.state, '');
    location.replace(authorizationUrl);
    // The attempt continues in `takeReturnedSignIn` of the next page.
    return new Promise(() => undefined);
  },

  takeReturnedSignIn() {
    if (location.pathname !== `/${SIGN_IN_RETURN_PATH}`) return undefined;
    const returnedUrl = location.href;
    const storedValue = sessionStorage.getItem(STORAGE_KEY);
    sessionStorage.removeItem(STORAGE_KEY);
    const startedSignIn = storedValue ? (JSON.parse(storedValue) as StartedSignIn) : undefined;
    history.replaceState(null, '', startedSignIn?.screenUrl ?? '/');
    return startedSignIn && ((api) => redeemReturnUrl(api, returnedUrl, startedSignIn.verifier));
  },
};
