import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { redeemReturnUrl, SIGN_IN_RETURN_PATH, type SignInProvider } from './sign-in-provider.ts';

export const browserSignIn: SignInProvider = {
  flow: 'browser',
  async signIn(api) {
    const returnUrl = createURL(SIGN_IN_RETURN_PATH);
    const { authorizationUrl, verifier } = await api.startBrowserSignIn(returnUrl);
    const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
    return result.type === 'success' ? redeemReturnUrl(api, result.url, verifier) : null;
  },
};
