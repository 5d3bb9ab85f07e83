import { refreshSession } from '../../api/auth';
import { CodedError } from '../../api/errors';
import { sessionStatusAtom } from '../atoms';
import { writeSession } from './accountStorage';

/** Holds the tokens of one account. `initialTokens` is null for an expired session. */
export function createTokenManager(
  { services, store },
  httpClient,
  initialTokens,
) {
  let tokens = initialTokens;
  let activeRefresh = null;

  function requireTokens() {
    if (!tokens) {
      throw new CodedError(
        'session_expired',
        'The refresh token is expired or revoked',
      );
    }
    return tokens;
  }

  async function rotateTokens() {
    try {
      const session = await refreshSession(
        httpClient,
        requireTokens().refreshToken,
      );
      // Saved before use, because using the successor revokes the previous refresh token.
      await writeSession(services, session);
      tokens = session;
    } catch (error) {
      if (error.code !== 'invalid_token') {
        throw error;
      }
      tokens = null;
      services.pushGateway.unregister();
      store.set(sessionStatusAtom, 'expired');
    }
  }

  /** Concurrent callers share one request. */
  function refreshTokens() {
    activeRefresh ??= rotateTokens().finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  /** Calls `sendRequest(headers)`, and repeats it once after a token refresh. */
  async function authorizeRequest(sendRequest) {
    const sendWithToken = () =>
      sendRequest({ Authorization: `Bearer ${requireTokens().accessToken}` });
    const sentTokens = tokens;
    try {
      return await sendWithToken();
    } catch (error) {
      if (error.code !== 'invalid_token') {
        throw error;
      }
      if (tokens === sentTokens) {
        await refreshTokens();
      }
      return sendWithToken();
    }
  }

  return {
    authorizeRequest,
    refreshTokens,
    getTokens: () => tokens,
    setTokens(newTokens) {
      tokens = newTokens;
    },
  };
}
