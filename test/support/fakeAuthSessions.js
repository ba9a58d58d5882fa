import { randomUUID } from 'node:crypto';

/** The fake server's tokens. As on the real one, a pair is valid until the refresh token of a successor is used. */
export function createFakeAuthSessions() {
  let tokenPairs = [];
  const findTokenPair = (tokenName, token) => tokenPairs.find((pair) => token && pair[tokenName] === token);

  function issueTokenPair(authSession, parentToken) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    tokenPairs.push({ ...tokens, authSession, parentToken });
    return tokens;
  }

  return {
    findAccount: (tokenName, token) => findTokenPair(tokenName, token)?.authSession.account,
    startAuthSession: (account) => issueTokenPair({ account }),
    refreshAuthSession(refreshToken) {
      const { authSession } = findTokenPair('refreshToken', refreshToken);
      tokenPairs = tokenPairs.filter(
        (pair) =>
          pair.authSession !== authSession || [pair.refreshToken, pair.parentToken].includes(refreshToken),
      );
      return issueTokenPair(authSession, refreshToken);
    },
    endAuthSession(refreshToken) {
      const { authSession } = findTokenPair('refreshToken', refreshToken) ?? {};
      tokenPairs = tokenPairs.filter((pair) => pair.authSession !== authSession);
    },
    endAuthSessions: () => void (tokenPairs = []),
    expireAccessTokens: () => tokenPairs.forEach((pair) => delete pair.accessToken),
    countAuthSessions: () => new Set(tokenPairs.map((pair) => pair.authSession)).size,
  };
}
