/** Stores the session of `user`, from createSignedInUser, once. Call it before `page.goto`. */
export async function signInPage(page, { token, id, email, isModerator = false }) {
  const session = { token, user: { id, email, isModerator } };
  await page.addInitScript((value) => {
    // Init scripts also run in frames, on about:blank, and after a reload that follows a sign-out.
    if (window !== window.top || window.origin === 'null') return;
    const markerKey = `test:signedIn:${value.token}`;
    if (localStorage.getItem(markerKey)) return;
    localStorage.setItem(markerKey, 'true');
    localStorage.setItem('session', JSON.stringify({ formatVersion: 1, value }));
  }, session);
}
