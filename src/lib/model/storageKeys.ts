/** Every AsyncStorage key that holds an account's data starts with this prefix. Sign-out removes them all. */
export function getAccountKeyPrefix(userId: string): string {
  return `offshoot/accounts/${userId}/`;
}
