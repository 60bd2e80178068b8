import MaskInput from 'react-native-mask-input';
import TextField from '../TextField';

/** Text of a fixed shape: `digits` digits at most, or a react-native-mask-input `mask`. */
export default function CodeField({ digits, mask = Array(digits).fill(/\d/), ...rest }) {
  return <TextField input={MaskInput} mask={mask} placeholder="" inputMode={digits ? 'numeric' : 'text'} {...rest} />;
}
