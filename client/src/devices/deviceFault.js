import { Refusal } from '@pos/domain/refusal';

const MESSAGES = {
  printer_address: 'The printer address is not a host with an optional port.',
  printer_unreachable: 'The printer cannot be reached.',
  printer_timeout: 'The printer did not answer.',
  printer_paper: 'The printer is out of paper.',
  printer_cancelled: 'The page was not printed.',
  drawer_failed: 'The drawer did not open.',
  card_no_answer: 'The card terminal gave no result.',
};

/** `code` picks the translated text, as with any refusal. */
export const deviceFault = (code) => new Refusal(503, code, MESSAGES[code]);
