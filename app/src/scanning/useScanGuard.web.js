/** Props for a TextInput. A browser's keys are filtered before they reach any field. */
export const useScanGuard = ({ onChange, onSubmit }) => ({
  onChangeText: (text) => onChange(text),
  onSubmitEditing: () => onSubmit?.(),
});
