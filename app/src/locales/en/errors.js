export default {
  unknown: 'That did not go through. Please try again.',
  offline: 'The server cannot be reached. Check the connection and try again.',
  forbidden: 'You do not have permission to do this. Ask a manager or an administrator.',
  not_found: 'That could not be found. Choose it again from the list.',
  invalid: 'Something entered is not valid. Please check it.',
  over_limit: 'That is over the limit of {{limit, number}}.',
  status401: 'Your sign-in has expired. Please sign in again.',
  status403: 'You do not have permission to do this. Ask a manager or an administrator.',
  status409: 'This clashes with another change. Check the latest details.',
  status413: 'That is too large. Try it in smaller parts.',
  status422: 'Something entered is not valid. Please check it.',
  status429: 'Too many attempts. Wait a moment and try again.',
};
