import { UnreadableFileError } from './unreadableFileError.js';

const WEB_PAGE = /^\s*<(!doctype|html|head|body|\?xml)/i;

/** Returns UTF-8 `bytes` as text with \n line ends. */
export function decodeText(bytes) {
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UnreadableFileError('it is not UTF-8 text. Save it with the UTF-8 encoding.', {
      cause: error,
    });
  }
  if (text.trim() === '') throw new UnreadableFileError('it is empty.');
  if (WEB_PAGE.test(text)) {
    throw new UnreadableFileError('it is a web page. Use the raw file or its export link.');
  }
  return text.replace(/\r\n?/g, '\n');
}
