const MESSAGES = {
  unreachable: 'The site could not be reached. Check that the link opens, then try again.',
  blocked: 'That address is not on the public internet. Use the link that participants were given.',
  notTab: 'No Tabbycat tab was found at that address. Open the tab and copy the link from there.',
  ambiguous: 'That site holds several tournaments. Use the link to one of them.',
  empty:
    'This tab shows no motions or people. Ask its tab director to release them, then try again.',
};

/** Why a tab cannot be read, with a message for users. 'ambiguous' has `choices`: [{ name, url }]. */
export class TabReadError extends Error {
  name = 'TabReadError';

  constructor(reason, choices) {
    super(MESSAGES[reason]);
    this.reason = reason;
    this.choices = choices;
  }
}
