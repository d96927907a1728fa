/** The token in the newest invitation or reset mail to an address. */
export function mailedToken(mailbox, to) {
  const { text } = mailbox.findLast((message) => message.to === to);
  return /\/invite\?token=(\S+)/.exec(text)[1];
}
