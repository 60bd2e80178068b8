export default {
  display: 'Display',
  language: 'Language',
  languageHelp: 'The language of the screens.',
  automatic: 'Auto',
  textSize: 'Text size',
  textSizeHelp: 'Applies to every screen on this device.',
  sizes: { standard: 'Standard', large: 'Large', largest: 'Largest' },
  device: 'This device',
  place: 'Change store or device',
  placeHelp: 'Now: {{store}} · {{device}}',
  placeConfirm:
    "You will need the organisation account or an enrolment code. Unsent records are kept, and are sent as the old store's.",
  placeAction: 'Change',
  organisation: 'Organisation',
  server: 'Server',
  version: 'Version',
};
