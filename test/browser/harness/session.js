/** What the app would hold after signing in as this test account. */
export async function sessionOf(account) {
  const { body: user } = await account.api.get("/me");
  return { token: account.token, user };
}
